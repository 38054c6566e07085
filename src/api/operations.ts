/** Derives each route's parameters, body and response from the generated OpenAPI types. */
import type { paths } from './schema';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathWith<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends undefined ? never : Path;
}[keyof paths];

type Operation<M extends Method, Path extends keyof paths> = NonNullable<
  paths[Path][M]
>;

type Content<Message> = Message extends { content: infer ByMediaType }
  ? ByMediaType extends { 'application/json': infer Json }
    ? Json
    : ByMediaType extends { 'multipart/form-data': unknown }
      ? FormData
      : never
  : void;

export type RequestBody<M extends Method, Path extends keyof paths> =
  Operation<M, Path> extends { requestBody?: infer Body }
    ? Content<NonNullable<Body>>
    : never;

export type RequestParameters<M extends Method, Path extends keyof paths> =
  Operation<M, Path> extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'>
    : never;

export type ResponseBody<M extends Method, Path extends keyof paths> =
  Operation<M, Path> extends { responses: infer ByStatus }
    ? Content<ByStatus[Extract<keyof ByStatus, 200 | 201 | 202 | 204>]>
    : never;
