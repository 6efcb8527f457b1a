import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useLifecycleListener } from "../../hooks/useLifecycleListener";
import { useServices } from "../../hooks/useServices";
import { useSession } from "../../hooks/useSession";
import type { HealthPermission, PermissionState } from "../../services/health";
import { useLockSuspension } from "../lock";

const QUERY_KEY = ["healthPermission"];

/** Reads the permission again on foreground, because it is changed in the system settings. */
export function useHealthPermission(): UseQueryResult<PermissionState> {
  const { health } = useServices();
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: () => health.getPermission() });
  useLifecycleListener((state) => {
    if (state === "active") void query.refetch();
  });
  return query;
}

/** The returned function shows the system's permission dialog if it is still unanswered. */
export function usePermissionRequest(): () => Promise<HealthPermission> {
  const { health } = useServices();
  const { queryClient } = useSession();
  const runWithoutLocking = useLockSuspension();
  return async () => {
    const permission = await runWithoutLocking(() => health.requestRead());
    void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    return permission;
  };
}
