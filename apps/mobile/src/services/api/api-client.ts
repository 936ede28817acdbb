import type {
  AnalysisOptions,
  AnalysisResponse,
  RecipeRequest,
  RecipeResponse,
} from '@crisper/shared';
import type { UploadPart } from '../images/photo-storage';

export type ApiFailure =
  /** No connection, or the server cannot be reached. */
  | 'offline'
  | 'timeout'
  | 'cancelled'
  /** The model's reply, or the response, does not match the contract. */
  | 'malformed'
  /** The model or the server will not process this request. */
  | 'refused'
  | 'rate_limited'
  | 'busy'
  | 'unavailable';

export type ApiResult<Data> = { ok: true; data: Data } | { ok: false; failure: ApiFailure };

export interface ApiClient {
  analysePhotos(
    photos: UploadPart[],
    options: AnalysisOptions,
    signal: AbortSignal,
  ): Promise<ApiResult<AnalysisResponse>>;
  suggestRecipes(request: RecipeRequest, signal: AbortSignal): Promise<ApiResult<RecipeResponse>>;
}
