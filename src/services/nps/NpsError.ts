import type { CatalogFailure } from "../../types/catalog";

/** A failed request. It holds no reference to the request config, which contains the API key. */
export class NpsError extends Error {
  override name = "NpsError";
  readonly failure: CatalogFailure;

  /** `status` is the HTTP status, or the error code inside an HTTP 200 response. */
  constructor(message: string, status?: number) {
    super(message);
    this.failure = classifyStatus(status);
  }
}

function classifyStatus(status: number | undefined): CatalogFailure {
  if (status === 429) return "rateLimited";
  return status === 401 || status === 403 ? "refused" : "unavailable";
}

export function getCatalogFailure(error: unknown): CatalogFailure {
  return error instanceof NpsError ? error.failure : "unavailable";
}
