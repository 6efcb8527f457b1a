import { createServer, type Server } from "node:http";
import sirv from "sirv";

/** Serves the built preview on loopback. `single` answers every route with index.html. */
export function startPreviewServer(port: number): Server {
  return createServer(sirv("dev/dist", { single: true, dev: true })).listen(port, "127.0.0.1");
}
