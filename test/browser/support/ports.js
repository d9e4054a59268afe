export const BUILD_PORT = 4317;
/** React warns only in development, so the test for a clean console uses the dev server. */
export const DEV_PORT = 4318;
