export const DEV_SERVER_PORT = 4000;
