paths:
  /rosters/{id}/share:
    post:
      operationId: shareRoster
      summary: Creates the share link, unless the roster has one
      description: Fails with `roster_taken_down` (403).
      security: [{sessionToken: []}]
      parameters:
        - $ref: './sync.yaml#/components/parameters/RosterId'
      responses:
        '200':
          $ref: '#/components/responses/Roster'
        default:
          $ref: './common.yaml#/components/responses/Error'
    delete:
      operationId: stopSharingRoster
      summary: Revokes the link and makes the roster private
      security: [{sessionToken: []}]
      parameters:
        - $ref: './sync.yaml#/components/parameters/RosterId'
      responses:
        '200':
          $ref: '#/components/responses/Roster'
        default:
          $ref: './common.yaml#/components/responses/Error'
  /rosters/{id}/publish:
    post:
      operationId: publishRoster
      summary: Lists the roster in Published, and creates its link if it has none
      description: Fails with `roster_invalid` (422, with `details.problems`) or `roster_taken_down` (403).
      security: [{sessionToken: []}]
      parameters:
        - $ref: './sync.yaml#/components/parameters/RosterId'
      responses:
        '200':
          $ref: '#/components/responses/Roster'
        default:
          $ref: './common.yaml#/components/responses/Error'
  /rosters/{id}/unpublish:
    post:
      operationId: unpublishRoster
      summary: Removes the roster from Published and keeps its link
      security: [{sessionToken: []}]
      parameters:
        - $ref: './sync.yaml#/components/parameters/RosterId'
      responses:
        '200':
          $ref: '#/components/responses/Roster'
        default:
          $ref: './common.yaml#/components/responses/Error'
  /rosters/public:
    get:
      operationId: searchPublishedRosters
      summary: Lists published rosters, newest first
      parameters:
        - name: q
          in: query
          description: Each word must start a word of the roster's name, its affiliation or one of its characters. Case and accents are ignored.
          allowEmptyValue: true
          allowReserved: true
          schema: {type: string, maxLength: 100}
        - name: cursor
          in: query
          description: The `nextCursor` of the previous page.
          schema: {type: integer, minimum: 0, maximum: 9007199254740991}
      responses:
        '200':
          description: Up to 20 rosters.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PublishedRosterPage'}
        default:
          $ref: './common.yaml#/components/responses/Error'
  /r/{slug}:
    parameters:
      - {name: slug, in: path, required: true, schema: {type: string}}
    get:
      operationId: getSharedRoster
      summary: Returns a shared roster as JSON, or as a web page when `Accept` prefers HTML
      responses:
        '200':
          description: The roster.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SharedRoster'}
            text/html:
              schema: {type: string}
        default:
          description: The request failed, with `roster_not_found` (404) if the link is unknown or revoked.
          content:
            application/json:
              schema: {$ref: './common.yaml#/components/schemas/Error'}
            text/html:
              schema: {type: string}
  /r/{slug}/report:
    parameters:
      - {name: slug, in: path, required: true, schema: {type: string}}
    post:
      operationId: reportRoster
      summary: Reports a shared roster to the operator
      description: Fails with `roster_not_found` (404) or `rate_limited` (429, with `details.retryAfterSeconds`).
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RosterReport'}
      responses:
        '204':
          description: The report is saved.
        default:
          $ref: './common.yaml#/components/responses/Error'
components:
  responses:
    Roster:
      description: The roster with its new visibility.
      content:
        application/json:
          schema: {$ref: './sync.yaml#/components/schemas/RosterRecord'}
  schemas:
    RosterStatus:
      type: string
      description: The roster's validity against the current catalog.
      enum: [valid, incomplete, invalid]
    RosterReport:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: {type: string, enum: [offensive, harassment, spam, other]}
    SharedRoster:
      type: object
      additionalProperties: false
      required: [slug, ownerDisplayName, content, customCards, status, updatedAt]
      properties:
        slug: {type: string}
        ownerDisplayName: {type: string}
        content: {$ref: './content.yaml#/components/schemas/RosterContent'}
        customCards:
          type: array
          description: The custom cards that `content` refers to, deleted ones excluded.
          items:
            type: object
            additionalProperties: false
            required: [id, content]
            properties:
              id: {type: string}
              content: {$ref: './content.yaml#/components/schemas/CustomCardContent'}
        status: {$ref: '#/components/schemas/RosterStatus'}
        updatedAt: {type: string, format: date-time}
    PublishedRoster:
      type: object
      additionalProperties: false
      required: [slug, ownerDisplayName, name, affiliationId, formatId, characters, status, updatedAt]
      properties:
        slug: {type: string}
        ownerDisplayName: {type: string}
        name: {type: string}
        affiliationId: {type: string, nullable: true}
        formatId: {type: string, nullable: true}
        characters:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [id, custom, name]
            properties:
              id: {type: string}
              custom: {type: boolean}
              name: {type: string, nullable: true}
        status: {$ref: '#/components/schemas/RosterStatus'}
        updatedAt: {type: string, format: date-time}
    PublishedRosterPage:
      type: object
      additionalProperties: false
      required: [rosters, nextCursor]
      properties:
        rosters: {type: array, items: {$ref: '#/components/schemas/PublishedRoster'}}
        nextCursor: {type: integer, nullable: true}
