/** How the client introduces itself to servers. */
export const CLIENT_NAME = "Mud Client";
export const CLIENT_VERSION = "0.2.1";
