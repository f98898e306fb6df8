openapi: 3.0.3
info:
  title: Rollcall API
  version: 1.0.0
  description: The catalog, sign-in, offline sync and roster sharing. Each feature's paths and schemas are in openapi/.
paths:
  /health: {$ref: './openapi/health.yaml#/paths/~1health'}
  /catalog/version: {$ref: './openapi/catalog.yaml#/paths/~1catalog~1version'}
  /catalog: {$ref: './openapi/catalog.yaml#/paths/~1catalog'}
  /images/{imagePath}: {$ref: './openapi/catalog.yaml#/paths/~1images~1{imagePath}'}
  /auth/request-code: {$ref: './openapi/auth.yaml#/paths/~1auth~1request-code'}
  /auth/verify: {$ref: './openapi/auth.yaml#/paths/~1auth~1verify'}
  /auth/refresh: {$ref: './openapi/auth.yaml#/paths/~1auth~1refresh'}
  /auth/sign-out: {$ref: './openapi/auth.yaml#/paths/~1auth~1sign-out'}
  /account: {$ref: './openapi/account.yaml#/paths/~1account'}
  /rosters/{id}/share: {$ref: './openapi/sharing.yaml#/paths/~1rosters~1{id}~1share'}
  /rosters/{id}/publish: {$ref: './openapi/sharing.yaml#/paths/~1rosters~1{id}~1publish'}
  /rosters/{id}/unpublish: {$ref: './openapi/sharing.yaml#/paths/~1rosters~1{id}~1unpublish'}
  /rosters/public: {$ref: './openapi/sharing.yaml#/paths/~1rosters~1public'}
  /r/{slug}: {$ref: './openapi/sharing.yaml#/paths/~1r~1{slug}'}
  /r/{slug}/report: {$ref: './openapi/sharing.yaml#/paths/~1r~1{slug}~1report'}
  /rosters: {$ref: './openapi/sync.yaml#/paths/~1rosters'}
  /rosters/{id}: {$ref: './openapi/sync.yaml#/paths/~1rosters~1{id}'}
  /custom-cards: {$ref: './openapi/sync.yaml#/paths/~1custom-cards'}
  /owned: {$ref: './openapi/sync.yaml#/paths/~1owned'}
components:
  securitySchemes:
    sessionToken: {type: http, scheme: bearer}
