import { accountRoutes } from "../accounts/account-routes";
import { signInRoutes } from "../accounts/sign-in-routes";
import { actionRoutes } from "../actions/routes";
import { articleRoutes } from "../articles/routes";
import { commentRoutes } from "../comments/routes";
import { exportRoutes } from "../export/routes";
import { favoriteRoutes } from "../favorites/routes";
import { followRoutes } from "../follows/routes";
import { healthRoutes } from "../http/health";
import { uploadRoutes } from "../images/upload-routes";
import { mentionRoutes } from "../mentions/routes";
import { moderationRoutes } from "../moderation/routes";
import { peopleRoutes } from "../people/routes";
import { searchRoutes } from "../search/routes";
import { voteRoutes } from "../votes/routes";

/** Every call under `/api`. */
export const API_ROUTES = [
  healthRoutes,
  signInRoutes,
  accountRoutes,
  peopleRoutes,
  articleRoutes,
  searchRoutes,
  uploadRoutes,
  commentRoutes,
  mentionRoutes,
  voteRoutes,
  followRoutes,
  favoriteRoutes,
  moderationRoutes,
  actionRoutes,
  exportRoutes,
];
