paths:
  /catalog/version:
    get:
      operationId: getCatalogVersion
      summary: Returns the latest catalog version
      responses:
        '200':
          description: The latest version. Version 0 is the empty catalog.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogVersion'
        default:
          $ref: './common.yaml#/components/responses/Error'
  /catalog:
    get:
      operationId: getCatalog
      summary: Returns the rows changed after a version, or the full catalog
      description: >-
        The response is the full catalog, with `isReplacement` set, if `since` is 0, if the database has no such version,
        or if `versionToken` is not that version's token.
      parameters:
        - name: since
          in: query
          description: The version that the client holds.
          schema: {type: integer, minimum: 0, maximum: 2147483647, default: 0}
        - name: versionToken
          in: query
          description: The token of the version that the client holds.
          schema:
            $ref: '#/components/schemas/VersionToken'
      responses:
        '200':
          description: The changed and deleted rows, with the version that they lead to.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogChanges'
        '304':
          description: The `If-None-Match` header matches the response's ETag.
        default:
          $ref: './common.yaml#/components/responses/Error'
  /images/{imagePath}:
    get:
      operationId: getImage
      summary: Returns a catalog image
      parameters:
        - name: imagePath
          in: path
          required: true
          description: A row's `imagePath`. It may contain slashes.
          schema: {type: string}
      responses:
        '200':
          description: The file from the server's image directory.
          content:
            image/*:
              schema: {type: string, format: binary}
        '302':
          description: A redirect to the file under the configured base URL.
        default:
          $ref: './common.yaml#/components/responses/Error'
components:
  schemas:
    VersionToken:
      type: string
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
    CatalogTimestamp:
      type: string
      format: date-time
      description: UTC with milliseconds, so that timestamps compare as strings.
    CatalogIds:
      type: array
      description: May hold the id of a deleted row, which clients skip.
      items: {type: string}
    CatalogVersion:
      type: object
      additionalProperties: false
      required: [version, versionToken, publishedAt]
      properties:
        version: {type: integer}
        versionToken: {$ref: '#/components/schemas/VersionToken'}
        publishedAt: {$ref: '#/components/schemas/CatalogTimestamp'}
    CatalogChanges:
      type: object
      additionalProperties: false
      required:
        - version
        - versionToken
        - publishedAt
        - isReplacement
        - affiliations
        - characters
        - cards
        - errata
        - glossaryTerms
        - miniatures
        - boxSets
        - rulesDocs
        - rosterFormats
        - deletedRows
      properties:
        version: {type: integer}
        versionToken: {$ref: '#/components/schemas/VersionToken'}
        publishedAt: {$ref: '#/components/schemas/CatalogTimestamp'}
        isReplacement: {type: boolean, description: Whether the client must discard the rows that it holds.}
        affiliations: {type: array, items: {$ref: '#/components/schemas/Affiliation'}}
        characters: {type: array, items: {$ref: '#/components/schemas/Character'}}
        cards: {type: array, items: {$ref: '#/components/schemas/Card'}}
        errata: {type: array, items: {$ref: '#/components/schemas/Errata'}}
        glossaryTerms: {type: array, items: {$ref: '#/components/schemas/GlossaryTerm'}}
        miniatures: {type: array, items: {$ref: '#/components/schemas/Miniature'}}
        boxSets: {type: array, items: {$ref: '#/components/schemas/BoxSet'}}
        rulesDocs: {type: array, items: {$ref: '#/components/schemas/RulesDoc'}}
        rosterFormats: {type: array, items: {$ref: '#/components/schemas/RosterFormat'}}
        deletedRows: {type: array, items: {$ref: '#/components/schemas/DeletedRow'}}
    DeletedRow:
      type: object
      additionalProperties: false
      required: [table, id, row]
      properties:
        table: {type: string, enum: [affiliations, characters, cards, errata, glossaryTerms, miniatures, boxSets, rulesDocs, rosterFormats]}
        id: {type: string}
        row: {type: object, additionalProperties: true, description: The last values of the row.}
    Affiliation:
      type: object
      additionalProperties: false
      required: [id, name, leaderIds, color, updatedAt]
      properties:
        id: {type: string}
        name: {type: string}
        leaderIds: {$ref: '#/components/schemas/CatalogIds'}
        color: {type: string, nullable: true}
        updatedAt: {$ref: '#/components/schemas/CatalogTimestamp'}
    Character:
      type: object
      additionalProperties: false
      required: [id, name, alterEgo, cardIds, affiliationIds, threat, updatedAt]
      properties:
        id: {type: string}
        name: {type: string}
        alterEgo: {type: string, nullable: true}
        cardIds: {$ref: '#/components/schemas/CatalogIds'}
        affiliationIds: {$ref: '#/components/schemas/CatalogIds'}
        threat: {type: integer}
        updatedAt: {$ref: '#/components/schemas/CatalogTimestamp'}
    Card:
      type: object
      additionalProperties: false
      required: [id, kind, name, characterId, threat, text, imagePath, stats, restrictionAffiliationIds, exportCode, updatedAt]
      properties:
        id: {type: string}
        kind: {type: string, enum: [stat, tactic, crisis_secure, crisis_extract]}
        name: {type: string}
        characterId: {type: string, nullable: true}
        threat: {type: integer, nullable: true}
        text: {type: string}
        imagePath: {type: string, nullable: true}
        stats:
          type: object
          additionalProperties: true
          description: Its shape depends on `kind`. The database does not enforce the shape, so clients check it with `hasValidStats`.
        restrictionAffiliationIds: {$ref: '#/components/schemas/CatalogIds'}
        exportCode: {type: string, nullable: true}
        updatedAt: {$ref: '#/components/schemas/CatalogTimestamp'}
    Errata:
      type: object
      additionalProperties: false
      required: [id, cardId, date, summary, text, previousText, version, updatedAt]
      properties:
        id: {type: string}
        cardId: {type: string}
        date: {type: string, format: date}
        summary: {type: string}
        text: {type: string}
        previousText: {type: string, nullable: true}
        version: {type: integer, description: The catalog version that last changed this row.}
        updatedAt: {$ref: '#/components/schemas/CatalogTimestamp'}
    GlossaryTerm:
      type: object
      additionalProperties: false
      required: [id, term, aliases, body, rulesLink, updatedAt]
      properties:
        id: {type: string}
        term: {type: string}
        aliases: {type: array, items: {type: string}}
        body: {type: string}
        rulesLink: {type: string, nullable: true}
        updatedAt: {$ref: '#/components/schemas/CatalogTimestamp'}
    Miniature:
      type: object
      additionalProperties: false
      required: [id, name, characterIds, updatedAt]
      properties:
        id: {type: string}
        name: {type: string}
        characterIds: {$ref: '#/components/schemas/CatalogIds'}
        updatedAt: {$ref: '#/components/schemas/CatalogTimestamp'}
    BoxSet:
      type: object
      additionalProperties: false
      required: [id, name, sku, miniatureIds, cardIds, imagePath, updatedAt]
      properties:
        id: {type: string}
        name: {type: string}
        sku: {type: string}
        miniatureIds: {$ref: '#/components/schemas/CatalogIds'}
        cardIds: {$ref: '#/components/schemas/CatalogIds'}
        imagePath: {type: string, nullable: true}
        updatedAt: {$ref: '#/components/schemas/CatalogTimestamp'}
    RulesDoc:
      type: object
      additionalProperties: false
      required: [id, title, kind, bodyMarkdown, order, imagePath, updatedAt]
      properties:
        id: {type: string}
        title: {type: string}
        kind: {type: string, enum: [rules, cheatsheet]}
        bodyMarkdown: {type: string}
        order: {type: integer}
        imagePath: {type: string, nullable: true}
        updatedAt: {$ref: '#/components/schemas/CatalogTimestamp'}
    RosterFormat:
      type: object
      additionalProperties: false
      required:
        [
          id,
          name,
          maxCharacterCount,
          maxTacticCount,
          secureCrisisCount,
          extractCrisisCount,
          enforcesTacticAffiliation,
          maxRestrictedCount,
          restrictedCardIds,
          bannedCardIds,
          updatedAt,
        ]
      properties:
        id: {type: string}
        name: {type: string}
        maxCharacterCount: {type: integer}
        maxTacticCount: {type: integer}
        secureCrisisCount: {type: integer}
        extractCrisisCount: {type: integer}
        enforcesTacticAffiliation: {type: boolean}
        maxRestrictedCount: {type: integer}
        restrictedCardIds: {$ref: '#/components/schemas/CatalogIds'}
        bannedCardIds: {$ref: '#/components/schemas/CatalogIds'}
        updatedAt: {$ref: '#/components/schemas/CatalogTimestamp'}
