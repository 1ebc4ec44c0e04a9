import { once } from "node:events";
import { createServer } from "node:http";

import sirv from "sirv";

export const PREVIEW_FOLDER = "dev/dist";

export async function servePreview() {
  const server = createServer(sirv(PREVIEW_FOLDER, { single: true, maxAge: 3600 })).listen(
    0,
    "127.0.0.1",
  );
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
