openapi: 3.1.0
info:
  title: Warkat
  version: 1.0.0
  description: api.md describes what all calls share. In an answer every field is present, unless its description starts with "Only".
servers: [{ url: https://surat.polda.example }]
security: [{ token: [] }]
tags:
  - { name: Account, description: "Signing in, and one's own account." }
  - { name: Letters, description: 'For members of a unit, and never for admins.' }
  - { name: Dispositions, description: Instructions on incoming letters. }
  - { name: Attachments, description: The files of letters. }
  - { name: Paper, description: 'Printed forms, exports and imports.' }
  - { name: Pickers, description: What forms offer to choose from. }
  - { name: Unit, description: For a unit's heads. }
  - { name: Admin, description: For administrators. }
paths:
  /health:
    get:
      tags: [Account]
      summary: Whether the server is ready and reaches its database
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { type: object, properties: { status: { const: ok } } }
        default: { $ref: '#/components/responses/Refused' }
  /auth/activate:
    post:
      tags: [Account]
      summary: Use an activation code, pick a password and sign in
      security: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [username, code, password]
              properties:
                username: { type: string, maxLength: 60 }
                code: { type: string }
                password: { type: string, minLength: 15, maxLength: 128 }
                device_name: { type: [string, 'null'], maxLength: 120 }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Refused' }
  /auth/sign-in:
    post:
      tags: [Account]
      summary: Sign in
      security: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [username, password]
              properties:
                username: { type: string, maxLength: 60 }
                password: { type: string, maxLength: 128 }
                device_name: { type: [string, 'null'], maxLength: 120 }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Refused' }
  /auth/refresh:
    post:
      tags: [Account]
      summary: Exchange a refresh token for new tokens
      security: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [refresh_token]
              properties: { refresh_token: { type: string } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Refused' }
  /auth/sign-out:
    post:
      tags: [Account]
      summary: End this session
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Refused' }
  /me:
    get:
      tags: [Account]
      summary: The signed-in user
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Refused' }
    patch:
      tags: [Account]
      summary: Choose a language
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [language]
              properties: { language: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Refused' }
  /me/password:
    post:
      tags: [Account]
      summary: Change the password, which ends the user's other sessions
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [current_password, password]
              properties:
                current_password: { type: string, maxLength: 128 }
                password: { type: string, minLength: 15, maxLength: 128 }
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Refused' }
  /me/unlock:
    post:
      tags: [Account]
      summary: Confirm the password, for the app's lock
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [password]
              properties: { password: { type: string, maxLength: 128 } }
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Refused' }
  /me/sessions:
    get:
      tags: [Account]
      summary: The signed-in devices
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Device' } }
                  next_cursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Refused' }
  /me/sessions/{id}:
    parameters: [{ $ref: '#/components/parameters/id' }]
    delete:
      tags: [Account]
      summary: Sign a device out
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Refused' }
  /counts:
    get:
      tags: [Letters]
      summary: The badges
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  unread: { type: integer }
                  today: { type: integer }
                  awaiting_approval: { type: integer }
                  returned_to_me: { type: integer }
                  open_tasks: { type: integer }
                  overdue: { type: integer }
                  given_overdue: { type: integer }
                  log_flags: { type: integer }
        default: { $ref: '#/components/responses/Refused' }
  /letters:
    get:
      tags: [Letters]
      summary: List or search a box
      parameters:
        - name: box
          in: query
          schema: { enum: [inbox, outbox, archive], default: inbox }
        - name: state
          in: query
          schema: { enum: [draft, awaiting_approval, returned, sent] }
        - { $ref: '#/components/parameters/q' }
        - { $ref: '#/components/parameters/filter' }
        - { $ref: '#/components/parameters/direction' }
        - { $ref: '#/components/parameters/category' }
        - { $ref: '#/components/parameters/year' }
        - { $ref: '#/components/parameters/party' }
        - { $ref: '#/components/parameters/from' }
        - { $ref: '#/components/parameters/to' }
        - { $ref: '#/components/parameters/cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/ListedLetter' }
                  next_cursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Refused' }
    post:
      tags: [Letters]
      summary: Save a draft, or register a letter from outside (clerks and heads)
      parameters: [{ $ref: '#/components/parameters/key' }]
      requestBody:
        content:
          application/json:
            schema:
              allOf:
                - { $ref: '#/components/schemas/LetterFields' }
                - type: object
                  properties:
                    id:
                      type: string
                      format: uuid
                      description: Made by the client, so that a retry is harmless.
                    reply_to_id: { type: [string, 'null'], format: uuid }
              type: object
              required: [direction, subject]
      responses:
        '200': { $ref: '#/components/responses/Changed' }
        default: { $ref: '#/components/responses/Refused' }
  /letters/batch:
    get:
      tags: [Letters]
      summary: A page of whole letters, to keep offline
      parameters:
        - name: ids
          in: query
          required: true
          schema: { type: array, items: { type: string, format: uuid }, maxItems: 25 }
          explode: false
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Letter' } }
                  confidential_ids:
                    type: array
                    items: { type: string, format: uuid }
                  refused_ids: { type: array, items: { type: string, format: uuid } }
        default: { $ref: '#/components/responses/Refused' }
  /letters/recheck:
    post:
      tags: [Letters]
      summary: Of the letters that a phone holds, those that it no longer may
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [ids]
              properties:
                ids: { type: array, items: { type: string, format: uuid }, maxItems: 1000 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  confidential_ids: { type: array, items: { type: string, format: uuid } }
                  refused_ids: { type: array, items: { type: string, format: uuid } }
        default: { $ref: '#/components/responses/Refused' }
  /letters/duplicates:
    get:
      tags: [Letters]
      summary: Letters already registered from this sender under this number
      parameters:
        - name: sender_external
          in: query
          required: true
          schema: { type: string }
        - { name: number, in: query, required: true, schema: { type: string } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/LetterRow' }
                  next_cursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Refused' }
  /letters/{id}:
    parameters: [{ $ref: '#/components/parameters/id' }]
    get:
      tags: [Letters]
      summary: One letter, without marking it read
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Letter' } } }
        default: { $ref: '#/components/responses/Refused' }
    patch:
      tags: [Letters]
      summary: Edit a draft, or correct a registered letter (clerks and heads)
      parameters: [{ $ref: '#/components/parameters/key' }]
      requestBody:
        content:
          application/json:
            schema:
              allOf:
                - { $ref: '#/components/schemas/LetterFields' }
                - type: object
                  required: [version]
                  properties:
                    version: { type: integer }
                    removed_file_ids:
                      type: array
                      items: { type: string, format: uuid }
                      maxItems: 10
      responses:
        '200': { $ref: '#/components/responses/Changed' }
        default: { $ref: '#/components/responses/Refused' }
    delete:
      tags: [Letters]
      summary: Delete a draft (its author)
      parameters: [{ $ref: '#/components/parameters/key' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  id: { type: string, format: uuid }
                  deleted: { const: true }
        default: { $ref: '#/components/responses/Refused' }
  /letters/{id}/submit:
    parameters: [{ $ref: '#/components/parameters/id' }]
    post:
      tags: [Letters]
      summary: Submit for approval (clerks)
      parameters: [{ $ref: '#/components/parameters/key' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [version]
              properties: { version: { type: integer } }
      responses:
        '200': { $ref: '#/components/responses/Changed' }
        default: { $ref: '#/components/responses/Refused' }
  /letters/{id}/take-back:
    parameters: [{ $ref: '#/components/parameters/id' }]
    post:
      tags: [Letters]
      summary: Take a submitted letter back (its author or submitter)
      parameters: [{ $ref: '#/components/parameters/key' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [version]
              properties: { version: { type: integer } }
      responses:
        '200': { $ref: '#/components/responses/Changed' }
        default: { $ref: '#/components/responses/Refused' }
  /letters/{id}/return:
    parameters: [{ $ref: '#/components/parameters/id' }]
    post:
      tags: [Letters]
      summary: Return with a note (heads)
      parameters: [{ $ref: '#/components/parameters/key' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [version, note]
              properties:
                version: { type: integer }
                note: { type: string, maxLength: 1000 }
      responses:
        '200': { $ref: '#/components/responses/Changed' }
        default: { $ref: '#/components/responses/Refused' }
  /letters/{id}/approve:
    parameters: [{ $ref: '#/components/parameters/id' }]
    post:
      tags: [Letters]
      summary: Approve, number and send (heads)
      parameters: [{ $ref: '#/components/parameters/key' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [version]
              properties: { version: { type: integer } }
      responses:
        '200': { $ref: '#/components/responses/Changed' }
        default: { $ref: '#/components/responses/Refused' }
  /letters/{id}/read:
    parameters: [{ $ref: '#/components/parameters/id' }]
    post:
      tags: [Letters]
      summary: Mark read for the unit
      parameters: [{ $ref: '#/components/parameters/key' }]
      responses:
        '200': { $ref: '#/components/responses/Changed' }
        default: { $ref: '#/components/responses/Refused' }
  /letters/{id}/archive:
    parameters: [{ $ref: '#/components/parameters/id' }]
    post:
      tags: [Letters]
      summary: Archive the unit's copy (clerks and heads)
      parameters: [{ $ref: '#/components/parameters/key' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [category_id]
              properties:
                category_id: { type: string, format: uuid }
                note: { type: [string, 'null'], maxLength: 1000 }
      responses:
        '200': { $ref: '#/components/responses/Changed' }
        default: { $ref: '#/components/responses/Refused' }
  /letters/{id}/unarchive:
    parameters: [{ $ref: '#/components/parameters/id' }]
    post:
      tags: [Letters]
      summary: Bring the unit's copy back (heads)
      parameters: [{ $ref: '#/components/parameters/key' }]
      responses:
        '200': { $ref: '#/components/responses/Changed' }
        default: { $ref: '#/components/responses/Refused' }
  /letters/{id}/share:
    parameters: [{ $ref: '#/components/parameters/id' }]
    post:
      tags: [Letters]
      summary: Ask before printing or sharing, which is recorded for a confidential letter
      parameters: [{ $ref: '#/components/parameters/key' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties: { attachment_id: { type: [string, 'null'], format: uuid } }
      responses:
        '200': { $ref: '#/components/responses/Changed' }
        default: { $ref: '#/components/responses/Refused' }
  /letters/{id}/openings:
    parameters: [{ $ref: '#/components/parameters/id' }]
    get:
      tags: [Letters]
      summary: Who in the unit has opened a confidential letter or its files (heads)
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Opening' } }
                  next_cursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Refused' }
  /letters/{id}/dispose:
    parameters: [{ $ref: '#/components/parameters/id' }]
    post:
      tags: [Dispositions]
      summary: Give an instruction to at least one colleague or other unit (heads)
      parameters: [{ $ref: '#/components/parameters/key' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [instruction]
              properties:
                to_user_ids:
                  type: array
                  items: { type: string, format: uuid }
                  maxItems: 200
                to_unit_ids:
                  type: array
                  items: { type: string, format: uuid }
                  maxItems: 200
                instruction: { type: string, maxLength: 1000 }
                due_date: { type: [string, 'null'], format: date }
      responses:
        '200': { $ref: '#/components/responses/Changed' }
        default: { $ref: '#/components/responses/Refused' }
  /letters/{id}/done:
    parameters: [{ $ref: '#/components/parameters/id' }]
    post:
      tags: [Dispositions]
      summary: Mark a disposition done, with a report (its recipient)
      parameters: [{ $ref: '#/components/parameters/key' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [disposition_id]
              properties:
                disposition_id: { type: string, format: uuid }
                note: { type: [string, 'null'], maxLength: 1000 }
      responses:
        '200': { $ref: '#/components/responses/Changed' }
        default: { $ref: '#/components/responses/Refused' }
  /letters/{id}/withdraw:
    parameters: [{ $ref: '#/components/parameters/id' }]
    post:
      tags: [Dispositions]
      summary: Withdraw an open disposition (heads of the giving unit)
      parameters: [{ $ref: '#/components/parameters/key' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [disposition_id]
              properties:
                disposition_id: { type: string, format: uuid }
                note: { type: [string, 'null'], maxLength: 1000 }
      responses:
        '200': { $ref: '#/components/responses/Changed' }
        default: { $ref: '#/components/responses/Refused' }
  /dispositions:
    get:
      tags: [Dispositions]
      summary: The dispositions that the unit has given (heads)
      parameters:
        - name: status
          in: query
          schema: { enum: [open, overdue, done], default: open }
        - { $ref: '#/components/parameters/cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/GivenDisposition' }
                  next_cursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Refused' }
  /letters/{id}/attachments:
    parameters: [{ $ref: '#/components/parameters/id' }]
    post:
      tags: [Attachments]
      summary: Upload a PDF, JPEG or PNG (clerks and heads)
      parameters: [{ $ref: '#/components/parameters/key' }]
      requestBody:
        content:
          multipart/form-data:
            schema:
              allOf:
                - { $ref: '#/components/schemas/Upload' }
                - type: object
                  properties:
                    id:
                      type: string
                      format: uuid
                      description: As announced, or any new one.
                    announced:
                      type: boolean
                      description: If true, a file that has been removed since gets 409 `file_removed`.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Attachment' } }
        default: { $ref: '#/components/responses/Refused' }
  /letters/{id}/attachments/{attachmentId}:
    parameters:
      - { $ref: '#/components/parameters/id' }
      - { $ref: '#/components/parameters/attachmentId' }
    delete:
      tags: [Attachments]
      summary: Remove a draft's file, or withdraw a registered letter's scan (clerks and heads)
      parameters: [{ $ref: '#/components/parameters/key' }]
      responses:
        '200': { $ref: '#/components/responses/Changed' }
        default: { $ref: '#/components/responses/Refused' }
  /attachments/{id}:
    parameters: [{ $ref: '#/components/parameters/id' }]
    get:
      tags: [Attachments]
      summary: Download a file
      parameters: [{ name: Range, in: header, schema: { type: string } }]
      responses:
        '200':
          description: The bytes as uploaded.
          content: { application/pdf: {}, image/jpeg: {}, image/png: {} }
        '206':
          description: The range asked for.
          content: { application/pdf: {}, image/jpeg: {}, image/png: {} }
        default: { $ref: '#/components/responses/Refused' }
  /attachments/{id}/openings:
    parameters: [{ $ref: '#/components/parameters/id' }]
    post:
      tags: [Attachments]
      summary: Report that a downloaded file was opened, which is recorded for a confidential letter
      requestBody:
        content:
          application/json:
            schema: { type: object, properties: { seconds_ago: { type: integer, minimum: 0 } } }
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Refused' }
  /letters/{id}/letter.pdf:
    parameters: [{ $ref: '#/components/parameters/id' }]
    get:
      tags: [Paper]
      summary: The letter on its letterhead
      responses:
        '200': { $ref: '#/components/responses/Pdf' }
        default: { $ref: '#/components/responses/Refused' }
  /letters/{id}/disposition-sheet.pdf:
    parameters: [{ $ref: '#/components/parameters/id' }]
    get:
      tags: [Paper]
      summary: The disposition sheet of an incoming letter
      responses:
        '200': { $ref: '#/components/responses/Pdf' }
        default: { $ref: '#/components/responses/Refused' }
  /agenda.pdf:
    get:
      tags: [Paper]
      summary: The agenda book, archived letters included
      parameters:
        - { $ref: '#/components/parameters/book' }
        - { $ref: '#/components/parameters/from' }
        - { $ref: '#/components/parameters/to' }
      responses:
        '200': { $ref: '#/components/responses/Pdf' }
        default: { $ref: '#/components/responses/Refused' }
  /agenda.xlsx:
    get:
      tags: [Paper]
      summary: The agenda book as a spreadsheet
      parameters:
        - { $ref: '#/components/parameters/book' }
        - { $ref: '#/components/parameters/from' }
        - { $ref: '#/components/parameters/to' }
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        default: { $ref: '#/components/responses/Refused' }
  /archive.xlsx:
    get:
      tags: [Paper]
      summary: What an archive search finds, as a spreadsheet
      parameters:
        - { $ref: '#/components/parameters/q' }
        - { $ref: '#/components/parameters/filter' }
        - { $ref: '#/components/parameters/direction' }
        - { $ref: '#/components/parameters/category' }
        - { $ref: '#/components/parameters/year' }
        - { $ref: '#/components/parameters/party' }
        - { $ref: '#/components/parameters/from' }
        - { $ref: '#/components/parameters/to' }
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        default: { $ref: '#/components/responses/Refused' }
  /imports/users:
    post:
      tags: [Paper]
      summary: Import users from CSV or XLSX (admins)
      parameters:
        - { $ref: '#/components/parameters/commit' }
        - name: role
          in: query
          description: For rows that lack it.
          schema: { $ref: '#/components/schemas/Role' }
        - name: unit_id
          in: query
          description: For rows that lack it.
          schema: { type: string, format: uuid }
      requestBody:
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/Upload' } } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ImportReport' } }
        default: { $ref: '#/components/responses/Refused' }
  /imports/categories:
    post:
      tags: [Paper]
      summary: Import archive categories from CSV or XLSX (admins)
      parameters:
        - { $ref: '#/components/parameters/commit' }
        - name: retention_years
          in: query
          description: For rows that lack it.
          schema: { type: integer, minimum: 1, maximum: 99 }
      requestBody:
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/Upload' } } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ImportReport' } }
        default: { $ref: '#/components/responses/Refused' }
  /imports/letters:
    post:
      tags: [Paper]
      summary: Import an old agenda book into the archive (clerks and heads)
      parameters:
        - { $ref: '#/components/parameters/commit' }
        - { $ref: '#/components/parameters/book' }
        - name: category_id
          in: query
          description: For rows that lack it.
          schema: { type: string, format: uuid }
      requestBody:
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/Upload' } } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ImportReport' } }
        default: { $ref: '#/components/responses/Refused' }
  /units:
    get:
      tags: [Pickers]
      summary: The active units
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/UnitChoice' }
                  next_cursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Refused' }
  /categories:
    get:
      tags: [Pickers]
      summary: The active archive categories
      parameters:
        - { $ref: '#/components/parameters/q' }
        - { $ref: '#/components/parameters/cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Category' } }
                  next_cursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Refused' }
  /colleagues:
    get:
      tags: [Pickers]
      summary: The active members of the user's unit
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Colleague' }
                  next_cursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Refused' }
  /recent-recipients:
    get:
      tags: [Pickers]
      summary: The people and units to whom the user has lately disposed most
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Reference' }
                  next_cursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Refused' }
  /unit/log:
    get:
      tags: [Unit]
      summary: The admin log's entries about this unit
      parameters: [{ $ref: '#/components/parameters/cursor' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/LogEntry' } }
                  next_cursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Refused' }
  /unit/log/seen:
    post:
      tags: [Unit]
      summary: Clear the flags up to an entry
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [up_to]
              properties: { up_to: { type: integer } }
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/Refused' }
  /unit/acting-heads:
    get:
      tags: [Unit]
      summary: Present and coming acting heads
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/ActingHead' }
                  next_cursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Refused' }
    post:
      tags: [Unit]
      summary: Name an acting head
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [user_id, from_date, to_date]
              properties:
                user_id: { type: string, format: uuid }
                from_date: { type: string, format: date }
                to_date: { type: string, format: date }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ActingHead' } }
        default: { $ref: '#/components/responses/Refused' }
  /unit/acting-heads/{id}:
    parameters: [{ $ref: '#/components/parameters/id' }]
    delete:
      tags: [Unit]
      summary: End a naming
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ActingHead' } }
        default: { $ref: '#/components/responses/Refused' }
  /admin/units:
    get:
      tags: [Admin]
      summary: All units, active or not
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Unit' } }
                  next_cursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Refused' }
    post:
      tags: [Admin]
      summary: Add a unit
      requestBody:
        content:
          application/json:
            schema:
              allOf: [{ $ref: '#/components/schemas/UnitFields' }]
              type: object
              required: [code, name]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Unit' } } }
        default: { $ref: '#/components/responses/Refused' }
  /admin/units/{id}:
    parameters: [{ $ref: '#/components/parameters/id' }]
    patch:
      tags: [Admin]
      summary: Change a unit
      requestBody:
        content:
          application/json: { schema: { $ref: '#/components/schemas/UnitFields' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Unit' } } }
        default: { $ref: '#/components/responses/Refused' }
    delete:
      tags: [Admin]
      summary: Delete a unit that nothing refers to, or else deactivate
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Unit' }
                  - { type: object, properties: { deleted: { type: boolean } } }
        default: { $ref: '#/components/responses/Refused' }
  /admin/units/{id}/counters:
    parameters: [{ $ref: '#/components/parameters/id' }]
    get:
      tags: [Admin]
      summary: A unit's next numbers this year
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Counters' } }
        default: { $ref: '#/components/responses/Refused' }
    patch:
      tags: [Admin]
      summary: Raise a unit's next numbers
      requestBody:
        content:
          application/json: { schema: { $ref: '#/components/schemas/CounterFields' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Counters' } }
        default: { $ref: '#/components/responses/Refused' }
  /admin/users:
    get:
      tags: [Admin]
      summary: All users, active or not
      parameters:
        - { $ref: '#/components/parameters/q' }
        - { $ref: '#/components/parameters/cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/User' } }
                  next_cursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Refused' }
    post:
      tags: [Admin]
      summary: Invite a user
      requestBody:
        content:
          application/json:
            schema:
              allOf: [{ $ref: '#/components/schemas/UserFields' }]
              type: object
              required: [username, full_name, email, role]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/InvitedUser' } }
        default: { $ref: '#/components/responses/Refused' }
  /admin/users/{id}:
    parameters: [{ $ref: '#/components/parameters/id' }]
    patch:
      tags: [Admin]
      summary: Change a user
      requestBody:
        content:
          application/json: { schema: { $ref: '#/components/schemas/UserFields' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Refused' }
    delete:
      tags: [Admin]
      summary: Delete a user that nothing refers to, or else deactivate
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/User' }
                  - { type: object, properties: { deleted: { type: boolean } } }
        default: { $ref: '#/components/responses/Refused' }
  /admin/users/{id}/invite:
    parameters: [{ $ref: '#/components/parameters/id' }]
    post:
      tags: [Admin]
      summary: Invite again, which ends the old password and sessions
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/InvitedUser' } }
        default: { $ref: '#/components/responses/Refused' }
  /admin/users/{id}/end-sessions:
    parameters: [{ $ref: '#/components/parameters/id' }]
    post:
      tags: [Admin]
      summary: Sign a user out on every device
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Refused' }
  /admin/categories:
    get:
      tags: [Admin]
      summary: All categories, active or not
      parameters:
        - { $ref: '#/components/parameters/q' }
        - { $ref: '#/components/parameters/cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Category' } }
                  next_cursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Refused' }
    post:
      tags: [Admin]
      summary: Add a category
      requestBody:
        content:
          application/json:
            schema:
              allOf: [{ $ref: '#/components/schemas/CategoryFields' }]
              type: object
              required: [code, name, retention_years]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Category' } }
        default: { $ref: '#/components/responses/Refused' }
  /admin/categories/{id}:
    parameters: [{ $ref: '#/components/parameters/id' }]
    patch:
      tags: [Admin]
      summary: Change a category
      requestBody:
        content:
          application/json: { schema: { $ref: '#/components/schemas/CategoryFields' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Category' } }
        default: { $ref: '#/components/responses/Refused' }
    delete:
      tags: [Admin]
      summary: Delete a category that nothing refers to, or else deactivate
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Category' }
                  - { type: object, properties: { deleted: { type: boolean } } }
        default: { $ref: '#/components/responses/Refused' }
  /admin/organization:
    get:
      tags: [Admin]
      summary: The letterhead, paper and number format
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Organization' } }
        default: { $ref: '#/components/responses/Refused' }
    patch:
      tags: [Admin]
      summary: Change the letterhead, paper or number format
      requestBody:
        content:
          application/json: { schema: { $ref: '#/components/schemas/Organization' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Organization' } }
        default: { $ref: '#/components/responses/Refused' }
  /admin/overview:
    get:
      tags: [Admin]
      summary: How far the organization has been set up
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  units: { type: integer }
                  categories: { type: integer }
                  users: { type: integer }
                  has_letterhead: { type: boolean }
        default: { $ref: '#/components/responses/Refused' }
  /admin/log:
    get:
      tags: [Admin]
      summary: Every admin change, newest first
      parameters: [{ $ref: '#/components/parameters/cursor' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/LogEntry' } }
                  next_cursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/Refused' }
components:
  securitySchemes: { token: { type: http, scheme: bearer } }
  parameters:
    id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    attachmentId:
      name: attachmentId
      in: path
      required: true
      schema: { type: string, format: uuid }
    key:
      name: Idempotency-Key
      in: header
      description: The same key from the same user takes effect once.
      schema: { type: string, maxLength: 200 }
    cursor:
      name: cursor
      in: query
      description: The last page's `next_cursor`.
      schema: { type: string }
    q:
      name: q
      in: query
      description: Search text.
      schema: { type: string, maxLength: 200 }
    from: { name: from, in: query, schema: { type: string, format: date } }
    to: { name: to, in: query, schema: { type: string, format: date } }
    book:
      name: box
      in: query
      schema: { enum: [inbox, outbox], default: inbox }
    direction:
      name: direction
      in: query
      schema: { $ref: '#/components/schemas/Direction' }
    category:
      name: category_id
      in: query
      schema: { type: string, format: uuid }
    year:
      name: year
      in: query
      description: Of the letter date.
      schema: { type: integer, minimum: 1900, maximum: 9999 }
    party:
      name: unit_id
      in: query
      description: The other party.
      schema: { type: string, format: uuid }
    filter:
      name: filter
      in: query
      schema:
        enum:
          - all
          - unread
          - disposed_to_me
          - urgent
          - today
          - open_tasks
          - overdue
          - returned_to_me
          - past_retention
    commit:
      name: commit
      in: query
      description: Without it, the answer is a preview.
      schema: { type: boolean }
  responses:
    Refused:
      description: A refusal.
      content: { application/json: { schema: { $ref: '#/components/schemas/Refusal' } } }
    Done:
      description: Done.
      content: { application/json: { schema: { type: object, properties: {} } } }
    Changed:
      description: The letter as it now stands.
      content:
        application/json:
          schema:
            oneOf:
              - { $ref: '#/components/schemas/Letter' }
              - { $ref: '#/components/schemas/Receipt' }
    Pdf: { description: 'The form, ready to print.', content: { application/pdf: {} } }
    Workbook:
      description: A spreadsheet.
      content: { application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {} }
  schemas:
    Role: { enum: [clerk, head, staff, admin] }
    Language: { enum: [id, en] }
    Direction: { enum: [incoming_external, internal, outgoing_external] }
    Classification: { enum: [ordinary, restricted, confidential] }
    Priority: { enum: [normal, urgent, very_urgent] }
    State:
      description: A registered letter is `sent`. A letter is `archived` only to the unit that archived it.
      enum: [draft, awaiting_approval, returned, sent, archived]
    DispositionState: { enum: [open, done, withdrawn] }
    Refusal:
      type: object
      properties:
        code: { type: string }
        message: { type: string }
        fields:
          type: object
          additionalProperties: { type: string }
          description: Only when fields are at fault.
        details: { type: object, description: Only with some codes. }
    Changes:
      type: object
      description: The old and new value of each field that changed.
      additionalProperties: { type: object, properties: { from: {}, to: {} } }
    Account:
      type: object
      properties:
        id: { type: string, format: uuid }
        auth_subject: { type: string }
        username: { type: string }
        full_name: { type: string }
        email: { type: string }
        rank: { type: [string, 'null'] }
        post: { type: [string, 'null'] }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }
        language: { $ref: '#/components/schemas/Language' }
        unit_id: { type: [string, 'null'], format: uuid }
        unit_name: { type: [string, 'null'] }
        unit_code: { type: [string, 'null'] }
    Profile:
      allOf:
        - { $ref: '#/components/schemas/Account' }
        - type: object
          properties:
            acting:
              type: boolean
              description: Whether the user is an acting head today.
            time_zone: { type: string }
            utc_offset: { type: integer, description: Minutes east of UTC. }
    Session:
      type: object
      properties:
        access_token: { type: string }
        refresh_token: { type: string }
        user: { $ref: '#/components/schemas/Profile' }
    Device:
      type: object
      properties:
        id: { type: string, format: uuid }
        device_name: { type: [string, 'null'] }
        created_at: { type: string, format: date-time }
        refreshed_at: { type: string, format: date-time }
        current: { type: boolean }
    User:
      allOf:
        - { $ref: '#/components/schemas/Account' }
        - type: object
          properties:
            activated: { type: boolean }
            activation_expires_at: { type: [string, 'null'], format: date-time }
            cursor: { type: string, description: Only in a paged list. }
    Invitation:
      type: object
      properties:
        invitation: { enum: [shown, mailed, mail_failed, mail_queued] }
        mail_fault:
          enum: [no_answer, encryption, login, address, refused]
          description: Only when `mail_failed`.
        activation_code:
          type: string
          description: Only when `shown`, on a server with no `SMTP_URL`.
    InvitedUser:
      allOf:
        - { $ref: '#/components/schemas/User' }
        - { $ref: '#/components/schemas/Invitation' }
    UserFields:
      type: object
      properties:
        username: { type: string, maxLength: 60 }
        full_name: { type: string, maxLength: 120 }
        email: { type: string, maxLength: 254 }
        rank: { type: [string, 'null'], maxLength: 60 }
        post: { type: [string, 'null'], maxLength: 120 }
        role: { $ref: '#/components/schemas/Role' }
        unit_id: { type: [string, 'null'], format: uuid }
        language: { $ref: '#/components/schemas/Language' }
        active: { type: boolean }
    UnitFields:
      type: object
      properties:
        code: { type: string, maxLength: 10 }
        name: { type: string, maxLength: 120 }
        parent_id: { type: [string, 'null'], format: uuid }
        active: { type: boolean }
    Unit:
      allOf:
        - { $ref: '#/components/schemas/UnitFields' }
        - type: object
          properties:
            id: { type: string, format: uuid }
            created_at: { type: string, format: date-time }
            parent_name: { type: [string, 'null'] }
            parent_code: { type: [string, 'null'] }
    UnitChoice:
      allOf:
        - { $ref: '#/components/schemas/UnitFields' }
        - type: object
          properties:
            id: { type: string, format: uuid }
            has_head: { type: boolean }
    CategoryFields:
      type: object
      properties:
        code: { type: string, maxLength: 30 }
        name: { type: string, maxLength: 500 }
        retention_years: { type: integer, minimum: 1, maximum: 99 }
        active: { type: boolean }
    Category:
      allOf:
        - { $ref: '#/components/schemas/CategoryFields' }
        - type: object
          properties:
            id: { type: string, format: uuid }
            cursor: { type: string, description: Only in a paged list. }
    FiledUnder:
      type: object
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        name: { type: string }
        retention_years: { type: integer }
    CounterFields:
      type: object
      properties:
        next_letter_number: { type: integer, minimum: 1, maximum: 9999999 }
        next_agenda_number: { type: integer, minimum: 1, maximum: 9999999 }
    Counters:
      allOf:
        - { $ref: '#/components/schemas/CounterFields' }
        - { type: object, properties: { year: { type: integer } } }
    Organization:
      type: object
      properties:
        letterhead: { type: array, items: { type: string, maxLength: 80 }, maxItems: 3 }
        city: { type: [string, 'null'], maxLength: 60 }
        paper_size: { enum: [A4, F4] }
        number_format:
          type: string
          maxLength: 80
          description: Holds the sequence, the unit and the year. Its parts are {seq}, {seq:03d}, {seq:04d}, {seq:05d}, {unit}, {class}, {roman}, {month}, {year}.
    LogEntry:
      type: object
      properties:
        id: { type: integer }
        at: { type: string, format: date-time }
        actor_name:
          type: [string, 'null']
          description: Null for the server's command line.
        action:
          enum:
            - created
            - updated
            - deleted
            - invited
            - sessions_ended
            - counters_raised
            - imported
            - acting_named
            - acting_ended
        target_kind: { enum: [unit, user, category, organization] }
        target_id: { type: [string, 'null'], format: uuid }
        target_name: { type: [string, 'null'] }
        changes: { $ref: '#/components/schemas/Changes' }
        flag: { enum: [new_head, invitation, email_changed, null] }
        unseen: { type: boolean }
        cursor: { type: string, description: Only in a paged list. }
    ActingHead:
      type: object
      properties:
        id: { type: string, format: uuid }
        user_id: { type: string, format: uuid }
        full_name: { type: string }
        head_name: { type: string }
        from_date: { type: string, format: date }
        to_date: { type: string, format: date }
    Colleague:
      type: object
      properties:
        id: { type: string, format: uuid }
        full_name: { type: string }
        rank: { type: [string, 'null'] }
        post: { type: [string, 'null'] }
        role: { $ref: '#/components/schemas/Role' }
    Reference: { type: object, properties: { id: { type: string, format: uuid } } }
    LetterHeading:
      type: object
      properties:
        id: { type: string, format: uuid }
        number: { type: [string, 'null'] }
        subject: { type: string }
        letter_date: { type: string, format: date }
        state: { $ref: '#/components/schemas/State' }
        incoming: { type: boolean }
        sender_unit_name: { type: [string, 'null'] }
        sender_external: { type: [string, 'null'] }
        external_addressee: { type: [string, 'null'] }
        first_recipient_name: { type: [string, 'null'] }
        recipient_count: { type: integer }
    LetterRow:
      allOf:
        - { $ref: '#/components/schemas/LetterHeading' }
        - type: object
          properties:
            direction: { $ref: '#/components/schemas/Direction' }
            classification: { $ref: '#/components/schemas/Classification' }
            priority: { $ref: '#/components/schemas/Priority' }
            sender_unit_id: { type: [string, 'null'], format: uuid }
            version:
              type: integer
              description: Grows when the letter's own fields change.
            revision:
              type: integer
              description: Grows when anything that this unit sees of the letter changes.
            updated_at: { type: string, format: date-time }
            received_at: { type: [string, 'null'], format: date-time }
            received_date: { type: [string, 'null'], format: date }
            agenda_number: { type: [integer, 'null'] }
            progress:
              enum: [open, done, null]
              description: Of the dispositions that this unit gave.
            unread: { type: boolean }
    ListedLetter:
      allOf:
        - { $ref: '#/components/schemas/LetterRow' }
        - type: object
          properties:
            cursor: { type: string, description: Only in a paged list. }
            task:
              description: Only with the filters `disposed_to_me`, `open_tasks` and `overdue`.
              type: object
              properties:
                id: { type: string, format: uuid }
                state: { $ref: '#/components/schemas/DispositionState' }
                due_date: { type: [string, 'null'], format: date }
                instruction: { type: [string, 'null'] }
            match:
              oneOf: [{ $ref: '#/components/schemas/Match' }, { type: 'null' }]
              description: Only with `q`.
    Match:
      description: Where a search found its words. A confidential letter gives no excerpt or file name.
      type: object
      properties:
        field:
          enum: [attachment, body, summary, addressee, agenda_number, sender, number, subject]
        excerpt: { type: [string, 'null'] }
        file_name: { type: [string, 'null'] }
    Letter:
      description: A letter as the user's unit sees it.
      allOf:
        - { $ref: '#/components/schemas/LetterRow' }
        - type: object
          properties:
            summary: { type: [string, 'null'] }
            body: { type: [string, 'null'] }
            return_note: { type: [string, 'null'] }
            sender_unit_code: { type: [string, 'null'] }
            sent_at: { type: [string, 'null'], format: date-time }
            reply_to_id: { type: [string, 'null'], format: uuid }
            created_by: { type: string, format: uuid }
            submitted_by: { type: [string, 'null'], format: uuid }
            approved_by: { type: [string, 'null'], format: uuid }
            signer_name: { type: [string, 'null'] }
            signer_rank: { type: [string, 'null'] }
            signer_post: { type: [string, 'null'] }
            signer_acting: { type: boolean }
            own:
              type: boolean
              description: Whether this unit wrote or registered it.
            imported: { type: boolean }
            delivery_id: { type: [string, 'null'], format: uuid }
            read_at: { type: [string, 'null'], format: date-time }
            archived_at: { type: [string, 'null'], format: date-time }
            archive_category_id: { type: [string, 'null'], format: uuid }
            category:
              oneOf: [{ $ref: '#/components/schemas/FiledUnder' }, { type: 'null' }]
            keep_until: { type: [string, 'null'], format: date }
            recipient_unit_ids: { type: array, items: { type: string, format: uuid } }
            copy_unit_ids: { type: array, items: { type: string, format: uuid } }
            recipients: { type: array, items: { $ref: '#/components/schemas/Recipient' } }
            attachments:
              type: array
              items: { $ref: '#/components/schemas/Attachment' }
            dispositions:
              type: array
              items: { $ref: '#/components/schemas/Disposition' }
            events: { type: array, items: { $ref: '#/components/schemas/Event' } }
            thread: { type: array, items: { $ref: '#/components/schemas/LetterHeading' } }
            actions:
              type: array
              items: { $ref: '#/components/schemas/Action' }
              description: What this user may do now.
    Action:
      enum:
        - edit
        - delete
        - submit
        - take_back
        - approve
        - return
        - correct
        - attach
        - detach
        - read
        - dispose
        - done
        - withdraw
        - reply
        - archive
        - unarchive
        - print
    Receipt:
      description: Stands in for a confidential letter that the call has put out of its user's sight.
      type: object
      properties:
        id: { type: string, format: uuid }
        receipt: { const: true }
        actions: { type: array, items: { $ref: '#/components/schemas/Action' } }
        agenda_number:
          type: [integer, 'null']
          description: Only of a registered letter.
        number: { type: string, description: Only of a registered letter. }
        letter_date:
          type: string
          format: date
          description: Only of a registered letter.
        received_date:
          type: string
          format: date
          description: Only of a registered letter.
    Recipient:
      type: object
      properties:
        unit_id: { type: string, format: uuid }
        kind: { enum: [to, copy] }
        name: { type: string }
        code: { type: string }
        active: { type: boolean }
        received_at:
          type: [string, 'null']
          format: date-time
          description: Told to the sender alone.
        read_at:
          type: [string, 'null']
          format: date-time
          description: Told to the sender alone.
    Attachment:
      type: object
      properties:
        id: { type: string, format: uuid }
        letter_id: { type: string, format: uuid }
        file_name: { type: string }
        size_bytes: { type: [integer, 'null'] }
        sha256: { type: [string, 'null'] }
        uploaded_by: { type: string, format: uuid }
        mime: { enum: [application/pdf, image/jpeg, image/png, null] }
        page_count: { type: [integer, 'null'] }
        state: { enum: [pending, stored, withdrawn] }
    Task:
      type: object
      properties:
        id: { type: string, format: uuid }
        from_name: { type: string }
        to_name: { type: string }
        instruction: { type: [string, 'null'] }
        report: { type: [string, 'null'] }
        due_date: { type: [string, 'null'], format: date }
        state: { $ref: '#/components/schemas/DispositionState' }
        created_at: { type: string, format: date-time }
        done_at: { type: [string, 'null'], format: date-time }
    Disposition:
      allOf:
        - { $ref: '#/components/schemas/Task' }
        - type: object
          properties:
            delivery_id: { type: string, format: uuid }
            from_unit_id: { type: string, format: uuid }
            from_user: { type: string, format: uuid }
            to_user: { type: [string, 'null'], format: uuid }
            to_unit_id: { type: [string, 'null'], format: uuid }
            actions: { type: array, items: { enum: [done, withdraw] } }
    GivenDisposition:
      description: Of a confidential letter, the instruction and the report are null here.
      allOf:
        - { $ref: '#/components/schemas/Task' }
        - type: object
          properties:
            letter_id: { type: string, format: uuid }
            subject: { type: string }
            number: { type: string }
            classification: { $ref: '#/components/schemas/Classification' }
            cursor: { type: string, description: Only in a paged list. }
    Event:
      type: object
      properties:
        id: { type: string, format: uuid }
        letter_id: { type: string, format: uuid }
        kind:
          enum:
            - created
            - edited
            - submitted
            - taken_back
            - returned
            - sent
            - received
            - read
            - corrected
            - file_added
            - file_removed
            - disposed
            - done
            - withdrawn
            - archived
            - unarchived
            - printed
            - imported
        note: { type: [string, 'null'] }
        changes: { oneOf: [{ $ref: '#/components/schemas/Changes' }, { type: 'null' }] }
        at: { type: string, format: date-time }
        unit_id: { type: string, format: uuid }
        unit_name: { type: string }
        actor_id: { type: [string, 'null'], format: uuid }
        actor_name:
          type: [string, 'null']
          description: Null for another unit's event, except `sent`.
    Opening:
      type: object
      properties:
        user_id: { type: string, format: uuid }
        full_name: { type: string }
        attachment_id: { type: [string, 'null'], format: uuid }
        file_name: { type: [string, 'null'] }
        times: { type: integer }
        first_at: { type: string, format: date-time }
        last_at: { type: string, format: date-time }
    ComingFile:
      type: object
      required: [id, file_name]
      properties:
        id: { type: string, format: uuid }
        file_name: { type: string, maxLength: 255 }
        size_bytes: { type: [integer, 'null'], minimum: 1, maximum: 20971520 }
    LetterFields:
      description: An `incoming_external` letter also needs `sender_external`, `number`, `letter_date` and `received_date`.
      type: object
      properties:
        direction: { $ref: '#/components/schemas/Direction' }
        subject: { type: string, maxLength: 200 }
        classification: { $ref: '#/components/schemas/Classification' }
        priority: { $ref: '#/components/schemas/Priority' }
        summary: { type: [string, 'null'], maxLength: 4000 }
        body: { type: [string, 'null'], maxLength: 50000 }
        recipient_unit_ids:
          type: array
          items: { type: string, format: uuid }
          maxItems: 200
        copy_unit_ids:
          type: array
          items: { type: string, format: uuid }
          maxItems: 200
        external_addressee: { type: [string, 'null'], maxLength: 200 }
        sender_external: { type: [string, 'null'], maxLength: 200 }
        number: { type: string, maxLength: 60 }
        letter_date: { type: string, format: date }
        received_date: { type: string, format: date }
        coming_files:
          type: array
          items: { $ref: '#/components/schemas/ComingFile' }
          maxItems: 10
    Upload:
      type: object
      required: [file]
      properties:
        file_name: { type: string, maxLength: 255 }
        file:
          contentMediaType: application/octet-stream
          description: The last part.
    ImportReport:
      type: object
      properties:
        rows: { type: integer, description: How many were read. }
        added: { type: integer }
        ready: { type: integer, description: How many are sound and new. }
        already: { type: integer, description: How many are there already. }
        problem_count: { type: integer }
        problems:
          type: array
          items: { $ref: '#/components/schemas/ImportProblem' }
          maxItems: 1000
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        needs:
          type: array
          items: { type: string }
          description: The options to give before committing.
        invitations:
          type: array
          description: Only for users, once committed.
          items:
            allOf:
              - { $ref: '#/components/schemas/Invitation' }
              - type: object
                properties:
                  username: { type: string }
                  full_name: { type: string }
                  email: { type: string }
    ImportProblem:
      type: object
      properties:
        sheet: { type: [string, 'null'] }
        row: { type: integer }
        message: { type: string }
        fields: { type: object, additionalProperties: { type: string } }
        value: { type: [string, 'null'] }
    ImportColumn:
      type: object
      properties:
        header: { type: string }
        field: { type: [string, 'null'] }
        sample: { type: [string, 'null'] }
