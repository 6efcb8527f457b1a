import { createServer } from "node:http";
import sirv from "sirv";

// `single` answers every route with index.html, as the router expects.
createServer(sirv("dev/dist", { single: true, dev: true })).listen(
  Number(process.argv[2]),
  "127.0.0.1",
);
