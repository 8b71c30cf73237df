export interface HttpResponse {
  status: number;
  /** The URL after redirects. */
  url: string;
  /** The length of the body in bytes, when the server states it. */
  contentLength?: number;
  /** Resolves to the next bytes of the body, in a chunk of any size, and to null at its end. */
  readChunk(): Promise<Uint8Array | null>;
}

export interface HttpClient {
  /**
   * Follows redirects, sends no cookies, and resolves when the headers arrive. There is no timeout.
   * Aborting `signal` rejects what is pending, and is the only way to stop an endless body.
   */
  sendGetRequest(url: string, signal: AbortSignal): Promise<HttpResponse>;
}
