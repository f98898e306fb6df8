openapi: 3.0.3
info:
  title: Rollcall API
  version: 1.0.0
  description: The catalog, sign-in, offline sync and roster sharing. Each feature's paths and schemas are in openapi/.
paths:
  /health:
    $ref: './openapi/health.yaml#/paths/~1health'
components:
  schemas:
    Error:
      $ref: './openapi/common.yaml#/components/schemas/Error'
