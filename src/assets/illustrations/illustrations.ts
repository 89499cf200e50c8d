import { backup, pending, privacy, restBreak, shield, subscribed } from "./featureIllustrations";
import {
  noHistory,
  noResults,
  noTrails,
  offline,
  recovery,
  unavailable,
} from "./problemIllustrations";

export const illustrations = {
  offline,
  unavailable,
  "no-results": noResults,
  "no-trails": noTrails,
  "no-history": noHistory,
  recovery,
  shield,
  break: restBreak,
  backup,
  pending,
  subscribed,
  privacy,
};
