import { accountRoutes } from "./accounts/routes.js";
import { calendarRoutes } from "./calendar/routes.js";
import { healthRoute } from "./http/health-route.js";
import { messageRoutes } from "./messages/routes.js";
import { moderationRoutes } from "./moderation/routes.js";
import { notificationRoutes } from "./notifications/routes.js";
import { placeRoutes } from "./places/routes.js";
import { responseRoutes } from "./responses/routes.js";
import { searchRoutes } from "./search/routes.js";
import { vacancyRoutes } from "./vacancies/routes.js";

// Order matters: /vacancies/search and the like must precede /vacancies/:id.
export const API_ROUTES = [
  ...searchRoutes,
  ...vacancyRoutes,
  ...responseRoutes,
  ...calendarRoutes,
  ...messageRoutes,
  ...moderationRoutes,
  ...placeRoutes,
  ...notificationRoutes,
  ...accountRoutes,
  healthRoute,
];
