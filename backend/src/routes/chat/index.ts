import { createRouter } from "../../lib/http/router";
import { blocksRouter } from "./blocks";
import { conversationsRouter } from "./conversations";
import { moderationRouter } from "./moderation";
import { photosRouter } from "./photos";

export const chatRouter = createRouter();

for (const router of [conversationsRouter, photosRouter, moderationRouter, blocksRouter]) {
  chatRouter.route("/", router);
}
