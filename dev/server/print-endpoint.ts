export const DEFAULT_SERVER_PORT = 8090;
export const PRINT_PATH = "/print";
