/** Prints HTML for the preview and, when given a directory, serves the exported preview from it. */
import { type IncomingMessage, type ServerResponse, createServer } from "node:http";
import { text } from "node:stream/consumers";

import sirv from "sirv";

import { printWithChromium } from "../chromium";
import { DEFAULT_SERVER_PORT, PRINT_PATH } from "./print-endpoint";

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const port = Number(process.env.PREVIEW_PORT ?? DEFAULT_SERVER_PORT);
const exportDirectory = process.argv[2];
const serveExport = exportDirectory ? sirv(exportDirectory, { single: true, dev: true }) : null;

async function handlePrint(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const origin = request.headers.origin ?? "";
  // Without this check, any web page open in the browser could make Chromium render its HTML.
  if (!LOOPBACK_ORIGIN_PATTERN.test(origin)) {
    response.writeHead(403).end("The Origin header must be a loopback address.");
    return;
  }
  response.setHeader("Access-Control-Allow-Origin", origin);
  try {
    const pdfBytes = printWithChromium(await text(request));
    response.writeHead(200, { "Content-Type": "application/pdf" }).end(pdfBytes);
  } catch (error) {
    console.error(String(error));
    response.writeHead(500).end(String(error));
  }
}

createServer((request, response) => {
  if (request.method === "POST" && request.url === PRINT_PATH) void handlePrint(request, response);
  else if (serveExport) serveExport(request, response);
  else response.writeHead(404).end();
}).listen(port, "127.0.0.1");
