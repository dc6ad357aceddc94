openapi: 3.0.3
info:
  title: Peaberry API
  version: 1.0.0
  description: |
    Every operation needs a session unless it declares `security: []`. Unreadable and nonexistent
    resources get an identical 404. Handlers, not schemas, check text lengths, in code points of the
    trimmed text. Lists are never null.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getLiveness
      tags: [system]
      summary: Report that the process is running.
      security: []
      responses:
        '200': { description: OK }
        default: { $ref: '#/components/responses/Failure' }

  /readyz:
    get:
      operationId: getReadiness
      tags: [system]
      summary: Report whether PostgreSQL is reachable.
      security: []
      responses:
        '200': { description: OK }
        default: { $ref: '#/components/responses/Failure' }

  /auth/signup:
    post:
      operationId: signUp
      tags: [auth]
      summary: Create an account with a password.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/signin:
    post:
      operationId: signIn
      tags: [auth]
      summary: Sign in with a password.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/code/request:
    post:
      operationId: requestCode
      tags: [auth]
      summary: Send a one-time code. Known and unknown addresses get the same response.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }

  /auth/code/verify:
    post:
      operationId: verifyCode
      tags: [auth]
      summary: Sign in with a one-time code, creating the account if needed.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/signout:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revoke the current session and close its sockets.
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }

  /me:
    get:
      operationId: getMe
      tags: [account]
      summary: Get the signed-in user.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateMe
      tags: [account]
      summary: Change the given profile fields.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteMe
      tags: [account]
      summary: Delete the account with immediate effect.
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }

  /me/password:
    put:
      operationId: setPassword
      tags: [account]
      summary: Set the password and revoke the other sessions.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordUpdate' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }

  /handle-availability:
    get:
      operationId: getHandleAvailability
      tags: [account]
      summary: Check a handle. The viewer's own handle is available.
      parameters:
        - { name: handle, in: query, required: true, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HandleAvailability' }
        default: { $ref: '#/components/responses/Failure' }

  /export:
    get:
      operationId: exportAccount
      tags: [account]
      summary: Stream the viewer's profile, bags, brews, posts and comments.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountExport' }
        default: { $ref: '#/components/responses/Failure' }

  /media:
    post:
      operationId: uploadMedia
      tags: [media]
      summary: Store a JPEG of at most 5 MB and 25 megapixels.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/MediaUpload' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Failure' }

  /media/{key}:
    get:
      operationId: getMedia
      tags: [media]
      summary: Get a photo that the viewer may read.
      parameters:
        - { name: key, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /scans:
    post:
      operationId: createScan
      tags: [scans]
      summary: Read a bag photo. A known barcode takes precedence over recognized text.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ScanUpload' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScanResult' }
        default: { $ref: '#/components/responses/Failure' }

  /matches:
    get:
      operationId: listCoffeeMatches
      tags: [scans]
      summary: List up to 5 readable coffees that resemble the given names or carry the barcode.
      parameters:
        - { name: roaster, in: query, schema: { type: string, maxLength: 200 } }
        - { name: beanName, in: query, schema: { type: string, maxLength: 200 } }
        - { name: barcode, in: query, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CoffeeList' }
        default: { $ref: '#/components/responses/Failure' }

  /brews/sync:
    post:
      operationId: syncLogbook
      tags: [logbook]
      summary: Push up to 200 changes, then pull up to 200 changes after the cursor.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SyncRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncResponse' }
        default: { $ref: '#/components/responses/Failure' }

  /feed:
    get:
      operationId: getFeed
      tags: [feed]
      summary: >-
        Get the 50 highest-scoring posts of the last 7 days, then all others, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedPage' }
        default: { $ref: '#/components/responses/Failure' }

  /feed/changes:
    post:
      operationId: getFeedChanges
      tags: [feed]
      summary: List the new and removed posts that a disconnected client missed.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FeedChangesRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedChanges' }
        default: { $ref: '#/components/responses/Failure' }

  /feed/socket:
    get:
      operationId: openFeedSocket
      tags: [feed]
      summary: Open the WebSocket for feed events.
      description: >-
        The first client message must be `{"token": "SESSION_TOKEN"}`. The server answers with a
        `ready` event, or closes with code 4401 when the session is missing, expired or revoked.
      security: []
      responses:
        '101':
          description: Each server message is one FeedEvent.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedEvent' }
        default: { $ref: '#/components/responses/Failure' }

  /posts:
    get:
      operationId: listPosts
      tags: [posts]
      summary: Get the visible posts among up to 50 ids, newest first.
      parameters:
        - {
            name: ids,
            in: query,
            required: true,
            schema:
              { type: array, minItems: 1, maxItems: 50, items: { type: string, format: uuid } },
            explode: false,
          }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createPost
      tags: [posts]
      summary: Publish a post, making an attached brew public. Idempotent on id.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewPost' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Failure' }

  /posts/{id}:
    get:
      operationId: getPost
      tags: [posts]
      summary: Get a post. Its author can also read it while it is hidden.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deletePost
      tags: [posts]
      summary: Delete the viewer's own post.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }

  /posts/{id}/like:
    post:
      operationId: likePost
      tags: [posts]
      summary: Like a post. Idempotent.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LikeState' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unlikePost
      tags: [posts]
      summary: Remove a like. Idempotent.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LikeState' }
        default: { $ref: '#/components/responses/Failure' }

  /posts/{id}/comments:
    get:
      operationId: listComments
      tags: [posts]
      summary: List a post's comments, oldest first.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommentPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createComment
      tags: [posts]
      summary: Add a comment. Idempotent on id.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewComment' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comment' }
        default: { $ref: '#/components/responses/Failure' }

  /posts/{id}/report:
    post:
      operationId: reportPost
      tags: [safety]
      summary: Report a post. A repeated report changes nothing; 3 open reports hide the post.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewReport' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }

  /comments/{id}:
    delete:
      operationId: deleteComment
      tags: [posts]
      summary: Remove a comment as its author, the post's author or a curator.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }

  /comments/{id}/report:
    post:
      operationId: reportComment
      tags: [safety]
      summary: Report a comment. A repeated report changes nothing.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewReport' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }

  /discover:
    get:
      operationId: getDiscover
      tags: [discovery]
      summary: Search, and list trending coffees and current collections.
      description: >-
        Search lists are empty for a query under 2 characters. Without `segment`, all three are
        searched. `localDate` defaults to the UTC date. A search returns at most 20 results per
        segment; while it has any, `trending` and `collections` are empty.
      parameters:
        - { name: query, in: query, schema: { type: string, maxLength: 200 } }
        - { name: segment, in: query, schema: { $ref: '#/components/schemas/SearchSegment' } }
        - { name: localDate, in: query, schema: { type: string, format: date } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Discovery' }
        default: { $ref: '#/components/responses/Failure' }

  /coffees/{id}:
    get:
      operationId: getCoffee
      tags: [discovery]
      summary: Get a coffee with its public figures and recent posts.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CoffeeDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /roasters/{id}:
    get:
      operationId: getRoaster
      tags: [discovery]
      summary: Get a roaster with the coffees that other users logged publicly.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoasterDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /collections/{id}:
    get:
      operationId: getCollection
      tags: [discovery]
      summary: Get a collection that is current on `localDate`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: localDate, in: query, schema: { type: string, format: date } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Collection' }
        default: { $ref: '#/components/responses/Failure' }

  /users/{id}:
    get:
      operationId: getUserProfile
      tags: [discovery]
      summary: Get a public profile.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserProfile' }
        default: { $ref: '#/components/responses/Failure' }

  /users/{id}/brews:
    get:
      operationId: listUserBrews
      tags: [discovery]
      summary: List a user's public brews, newest first.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublicBrewPage' }
        default: { $ref: '#/components/responses/Failure' }

  /users/{id}/posts:
    get:
      operationId: listUserPosts
      tags: [discovery]
      summary: List a user's posts, newest first. Authors also get their moderated posts.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
        default: { $ref: '#/components/responses/Failure' }

  /users/{id}/block:
    put:
      operationId: blockUser
      tags: [safety]
      summary: Block a user. Idempotent.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unblockUser
      tags: [safety]
      summary: Unblock a user. Idempotent.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }

  /blocks:
    get:
      operationId: listBlockedUsers
      tags: [safety]
      summary: List the users whom the viewer blocked.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserList' }
        default: { $ref: '#/components/responses/Failure' }

  /contact:
    get:
      operationId: getContact
      tags: [safety]
      summary: Get the contact address shown in the community guidelines.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Contact' }
        default: { $ref: '#/components/responses/Failure' }

  /curation/reports:
    get:
      operationId: getReportQueue
      tags: [curation]
      summary: List posts and comments with open reports, and posts recently hidden by curators.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportQueue' }
        default: { $ref: '#/components/responses/Failure' }

  /curation/posts/{id}/hide:
    post:
      operationId: hidePost
      tags: [curation]
      summary: Hide a post and resolve its open reports.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }

  /curation/posts/{id}/restore:
    post:
      operationId: restorePost
      tags: [curation]
      summary: Lift a post's moderation, if any, and resolve its open reports.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }

  /curation/comments/{id}/dismiss:
    post:
      operationId: dismissCommentReports
      tags: [curation]
      summary: Resolve a comment's open reports and keep the comment.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }

  /curation/collections:
    get:
      operationId: listCollections
      tags: [curation]
      summary: List every collection, whatever its dates.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CollectionList' }
        default: { $ref: '#/components/responses/Failure' }

  /curation/collections/{id}:
    put:
      operationId: saveCollection
      tags: [curation]
      summary: Create or replace the collection with a client-generated id.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CollectionWrite' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Collection' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteCollection
      tags: [curation]
      summary: Delete a collection.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 4096 }

  responses:
    Failure:
      description: An error. 429 and 503 responses carry `Retry-After` in seconds.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }

  schemas:
    ErrorCode:
      type: string
      enum:
        [
          invalid_request,
          validation_failed,
          unauthenticated,
          invalid_credentials,
          invalid_code,
          forbidden,
          handle_required,
          not_found,
          email_taken,
          handle_taken,
          conflict,
          request_too_large,
          image_invalid,
          image_too_large,
          image_too_many_pixels,
          rate_limited,
          scan_timeout,
          recognizer_busy,
          service_unavailable,
          internal_error,
        ]

    FieldErrorCode:
      type: string
      enum: [required, too_short, too_long, out_of_range, invalid]

    FieldError:
      type: object
      required: [field, code, message]
      properties:
        field: { type: string }
        code: { $ref: '#/components/schemas/FieldErrorCode' }
        message: { type: string }

    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          description: Technical text for developers, never shown to users.
          type: string
        fields: { type: array, items: { $ref: '#/components/schemas/FieldError' } }

    Visibility:
      type: string
      enum: [private, public]

    Role:
      type: string
      enum: [user, curator]

    BrewMethod:
      type: string
      enum: [espresso, pour_over, french_press, aeropress, moka, cold_brew, other]

    Process:
      type: string
      enum: [washed, natural, honey, anaerobic, other]

    RoastLevel:
      type: string
      enum: [light, medium, dark]

    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string }
        password:
          description: At least 8 characters and at most 72 bytes.
          type: string

    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string }

    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string }
        code: { type: string }

    Session:
      type: object
      required: [token, user, passwordCleared]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        passwordCleared:
          description: True when this code sign-in cleared an unverified account's password.
          type: boolean

    User:
      description: An account as its owner sees it. The names are null until Profile setup.
      type: object
      required:
        [id, email, handle, displayName, avatarKey, role, defaultVisibility, hasPassword, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        handle: { type: string, nullable: true }
        displayName: { type: string, nullable: true }
        avatarKey: { type: string, nullable: true }
        role: { $ref: '#/components/schemas/Role' }
        defaultVisibility: { $ref: '#/components/schemas/Visibility' }
        hasPassword: { type: boolean }
        createdAt: { type: string, format: date-time }

    UserUpdate:
      type: object
      properties:
        handle:
          description: 3 to 20 ASCII letters, digits or underscores, unique ignoring case.
          type: string
        displayName:
          description: 1 to 50 characters.
          type: string
        avatarKey:
          description: A media key of the viewer, or the empty string to remove the avatar.
          type: string
        defaultVisibility: { $ref: '#/components/schemas/Visibility' }

    PasswordUpdate:
      type: object
      required: [newPassword]
      properties:
        newPassword: { type: string }
        currentPassword:
          description: >-
            Required unless the account has no password or the session began with a one-time code
            in the last 15 minutes. A wrong value is a field error, not a 401.
          type: string

    HandleAvailability:
      type: object
      required: [available]
      properties:
        available: { type: boolean }

    AccountExport:
      type: object
      required: [formatVersion, exportedAt, profile, bags, brews, posts, comments]
      properties:
        formatVersion: { type: integer }
        exportedAt: { type: string, format: date-time }
        profile: { $ref: '#/components/schemas/User' }
        bags: { type: array, items: { $ref: '#/components/schemas/Bag' } }
        brews: { type: array, items: { $ref: '#/components/schemas/ExportedBrew' } }
        posts: { type: array, items: { $ref: '#/components/schemas/ExportedPost' } }
        comments: { type: array, items: { $ref: '#/components/schemas/ExportedComment' } }

    ExportedBrew:
      allOf:
        - $ref: '#/components/schemas/Brew'
        - type: object
          required: [roasterName, beanName]
          properties:
            roasterName: { type: string }
            beanName: { type: string }

    ExportedPost:
      type: object
      required:
        [id, type, text, brewId, coffeeId, photoKey, likeCount, commentCount, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/PostType' }
        text: { type: string }
        brewId: { type: string, format: uuid, nullable: true }
        coffeeId: { type: string, format: uuid, nullable: true }
        photoKey: { type: string, nullable: true }
        likeCount: { type: integer }
        commentCount: { type: integer }
        status: { $ref: '#/components/schemas/PostStatus' }
        createdAt: { type: string, format: date-time }

    ExportedComment:
      type: object
      required: [id, postId, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        postId: { type: string, format: uuid }
        text: { type: string }
        createdAt: { type: string, format: date-time }

    MediaUpload:
      type: object
      required: [image]
      properties:
        image: { type: string, format: binary }

    Photo:
      type: object
      required: [key, width, height]
      properties:
        key: { type: string }
        width: { type: integer }
        height: { type: integer }

    ScanUpload:
      type: object
      required: [image]
      properties:
        image: { type: string, format: binary }
        barcode: { type: string }
        locale:
          description: A BCP 47 tag that resolves ambiguous dates. They are day-first without it.
          type: string

    ScanResult:
      description: A field is null when its confidence is below 0.6.
      type: object
      required:
        [
          roaster,
          beanName,
          originCountry,
          originRegion,
          process,
          roastLevel,
          roastDate,
          weightG,
          confidence,
          fieldConfidence,
          alternatives,
          hasText,
          imageKey,
        ]
      properties:
        roaster: { type: string, nullable: true }
        beanName: { type: string, nullable: true }
        originCountry: { type: string, nullable: true }
        originRegion: { type: string, nullable: true }
        process: { allOf: [{ $ref: '#/components/schemas/Process' }], nullable: true }
        roastLevel: { allOf: [{ $ref: '#/components/schemas/RoastLevel' }], nullable: true }
        roastDate: { type: string, format: date, nullable: true }
        weightG: { type: number, format: double, nullable: true }
        confidence:
          description: The mean confidence of the filled fields.
          type: number
          format: double
        fieldConfidence: { $ref: '#/components/schemas/ScanFieldConfidence' }
        alternatives: { $ref: '#/components/schemas/ScanAlternatives' }
        hasText:
          description: False when the photo holds no label text.
          type: boolean
        imageKey:
          description: The stored photo's media key, which a bag can attach.
          type: string

    ScanFieldConfidence:
      type: object
      required:
        [roaster, beanName, originCountry, originRegion, process, roastLevel, roastDate, weightG]
      properties:
        roaster: { type: number, format: double }
        beanName: { type: number, format: double }
        originCountry: { type: number, format: double }
        originRegion: { type: number, format: double }
        process: { type: number, format: double }
        roastLevel: { type: number, format: double }
        roastDate: { type: number, format: double }
        weightG: { type: number, format: double }

    ScanAlternatives:
      description: Up to 4 other readings per field, best first.
      type: object
      required: [roaster, beanName]
      properties:
        roaster: { type: array, items: { type: string } }
        beanName: { type: array, items: { type: string } }

    SyncRequest:
      type: object
      required: [cursor]
      properties:
        cursor: { type: integer, format: int64 }
        bags: { type: array, items: { $ref: '#/components/schemas/BagWrite' } }
        brews: { type: array, items: { $ref: '#/components/schemas/BrewWrite' } }
        deletedBagIds: { type: array, items: { type: string, format: uuid } }
        deletedBrewIds: { type: array, items: { type: string, format: uuid } }

    SyncResponse:
      description: The pulled page, and the current state of each record that the request pushed.
      type: object
      required:
        [cursor, hasMore, latestVersion, bags, brews, deletedBagIds, deletedBrewIds, rejections]
      properties:
        cursor: { type: integer, format: int64 }
        hasMore: { type: boolean }
        latestVersion:
          description: >-
            The user's current counter. `cursor / latestVersion` is the progress of a restore.
          type: integer
          format: int64
        bags: { type: array, items: { $ref: '#/components/schemas/Bag' } }
        brews: { type: array, items: { $ref: '#/components/schemas/Brew' } }
        deletedBagIds: { type: array, items: { type: string, format: uuid } }
        deletedBrewIds: { type: array, items: { type: string, format: uuid } }
        rejections: { type: array, items: { $ref: '#/components/schemas/SyncRejection' } }

    SyncRejection:
      type: object
      required: [id, code, fields]
      properties:
        id: { type: string, format: uuid }
        code: { $ref: '#/components/schemas/ErrorCode' }
        fields: { type: array, items: { $ref: '#/components/schemas/FieldError' } }

    BagWrite:
      description: >-
        Replaces the whole bag. Declares types only, so that an invalid value rejects one record
        and not the batch. Names and origins have at most 100 characters, `barcode` 32; `weightG`
        is 1 to 100,000 and `weightAdjustmentG` within ±1,000,000.
      type: object
      required: [id, baseVersion, updatedAt, roasterName, beanName]
      properties:
        id: { type: string, format: uuid }
        baseVersion: { type: integer, format: int64 }
        updatedAt: { type: string, format: date-time }
        roasterName: { type: string }
        beanName: { type: string }
        originCountry: { type: string, nullable: true }
        originRegion: { type: string, nullable: true }
        process: { type: string, nullable: true }
        roastLevel: { type: string, nullable: true }
        barcode: { type: string, nullable: true }
        roastDate: { type: string, nullable: true }
        photoKey: { type: string, nullable: true }
        weightG: { type: number, format: double, nullable: true }
        weightAdjustmentG: { type: number, format: double }
        finishedAt: { type: string, format: date-time, nullable: true }

    BrewWrite:
      description: >-
        Replaces the whole brew. Declares types only, like BagWrite. `doseG` is 1 to 100, `waterG`
        1 to 2,000, `tempC` 0 to 100, `timeSec` 0 to 86,400 and `rating` 0.5 to 5 in halves.
        `grind` has at most 40 characters, `notes` 2,000, and `tags` 10 items of 24.
      type: object
      required: [id, baseVersion, updatedAt, bagId, method, brewedAt]
      properties:
        id: { type: string, format: uuid }
        baseVersion: { type: integer, format: int64 }
        updatedAt: { type: string, format: date-time }
        bagId: { type: string, format: uuid }
        method: { type: string }
        brewedAt: { type: string, format: date-time }
        doseG: { type: number, format: double, nullable: true }
        waterG: { type: number, format: double, nullable: true }
        grind: { type: string, nullable: true }
        tempC: { type: integer, nullable: true }
        timeSec: { type: integer, nullable: true }
        rating: { type: number, format: double, nullable: true }
        tags: { type: array, items: { type: string } }
        notes: { type: string, nullable: true }
        photoKey: { type: string, nullable: true }
        visibility:
          description: >-
            Omitted from an edit that leaves it unchanged. A new brew without it takes the
            user's default.
          type: string

    Bag:
      description: A coffee as its owner entered it. No one else can read it.
      type: object
      required:
        [
          id,
          version,
          updatedAt,
          coffeeId,
          roasterName,
          beanName,
          originCountry,
          originRegion,
          process,
          roastLevel,
          barcode,
          roastDate,
          photoKey,
          weightG,
          weightAdjustmentG,
          finishedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer, format: int64 }
        updatedAt: { type: string, format: date-time }
        coffeeId: { type: string, format: uuid }
        roasterName: { type: string }
        beanName: { type: string }
        originCountry: { type: string, nullable: true }
        originRegion: { type: string, nullable: true }
        process: { allOf: [{ $ref: '#/components/schemas/Process' }], nullable: true }
        roastLevel: { allOf: [{ $ref: '#/components/schemas/RoastLevel' }], nullable: true }
        barcode: { type: string, nullable: true }
        roastDate: { type: string, format: date, nullable: true }
        photoKey: { type: string, nullable: true }
        weightG: { type: number, format: double, nullable: true }
        weightAdjustmentG: { type: number, format: double }
        finishedAt: { type: string, format: date-time, nullable: true }

    Brew:
      description: A brew as its owner sees it.
      type: object
      required:
        [
          id,
          version,
          updatedAt,
          coffeeId,
          bagId,
          method,
          brewedAt,
          doseG,
          waterG,
          grind,
          tempC,
          timeSec,
          rating,
          tags,
          notes,
          photoKey,
          visibility,
        ]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer, format: int64 }
        updatedAt: { type: string, format: date-time }
        coffeeId: { type: string, format: uuid }
        bagId: { type: string, format: uuid }
        method: { $ref: '#/components/schemas/BrewMethod' }
        brewedAt: { type: string, format: date-time }
        doseG: { type: number, format: double, nullable: true }
        waterG: { type: number, format: double, nullable: true }
        grind: { type: string, nullable: true }
        tempC: { type: integer, nullable: true }
        timeSec: { type: integer, nullable: true }
        rating: { type: number, format: double, nullable: true }
        tags: { type: array, items: { type: string } }
        notes: { type: string, nullable: true }
        photoKey: { type: string, nullable: true }
        visibility: { $ref: '#/components/schemas/Visibility' }

    PublicBrew:
      description: A brew as other users see it, without notes and photo.
      type: object
      required: [id, coffee, method, brewedAt, doseG, waterG, grind, tempC, timeSec, rating, tags]
      properties:
        id: { type: string, format: uuid }
        coffee: { $ref: '#/components/schemas/Coffee' }
        method: { $ref: '#/components/schemas/BrewMethod' }
        brewedAt: { type: string, format: date-time }
        doseG: { type: number, format: double, nullable: true }
        waterG: { type: number, format: double, nullable: true }
        grind: { type: string, nullable: true }
        tempC: { type: integer, nullable: true }
        timeSec: { type: integer, nullable: true }
        rating: { type: number, format: double, nullable: true }
        tags: { type: array, items: { type: string } }

    PublicBrewPage:
      type: object
      required: [brews, nextCursor]
      properties:
        brews: { type: array, items: { $ref: '#/components/schemas/PublicBrew' } }
        nextCursor: { type: string, nullable: true }

    Coffee:
      type: object
      required:
        [id, roasterId, roasterName, beanName, originCountry, originRegion, process, roastLevel]
      properties:
        id: { type: string, format: uuid }
        roasterId: { type: string, format: uuid }
        roasterName: { type: string }
        beanName: { type: string }
        originCountry: { type: string, nullable: true }
        originRegion: { type: string, nullable: true }
        process: { allOf: [{ $ref: '#/components/schemas/Process' }], nullable: true }
        roastLevel: { allOf: [{ $ref: '#/components/schemas/RoastLevel' }], nullable: true }

    RatedCoffee:
      description: A coffee with figures over its public brews.
      allOf:
        - $ref: '#/components/schemas/Coffee'
        - type: object
          required: [publicBrewCount, averageRating]
          properties:
            publicBrewCount: { type: integer }
            averageRating: { type: number, format: double, nullable: true }

    TrendingCoffee:
      description: A coffee with figures over its public brews of the last 14 days.
      allOf:
        - $ref: '#/components/schemas/Coffee'
        - type: object
          required: [userCount, averageRating]
          properties:
            userCount: { type: integer }
            averageRating: { type: number, format: double, nullable: true }

    CoffeeDetail:
      description: >-
        `ratingHistogram` holds 10 counts, for ratings 0.5 to 5.
      allOf:
        - $ref: '#/components/schemas/Coffee'
        - type: object
          required: [publicBrewCount, averageRating, ratingHistogram, recentPosts]
          properties:
            publicBrewCount: { type: integer }
            averageRating: { type: number, format: double, nullable: true }
            ratingHistogram: { type: array, items: { type: integer } }
            recentPosts: { type: array, items: { $ref: '#/components/schemas/Post' } }

    CoffeeList:
      type: object
      required: [coffees]
      properties:
        coffees: { type: array, items: { $ref: '#/components/schemas/RatedCoffee' } }

    RoasterSummary:
      type: object
      required: [id, name, coffeeCount]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        coffeeCount: { type: integer }

    RoasterDetail:
      type: object
      required: [id, name, coffees]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        coffees: { type: array, items: { $ref: '#/components/schemas/RatedCoffee' } }

    SearchSegment:
      type: string
      enum: [roasters, coffees, users]

    Discovery:
      type: object
      required: [roasters, coffees, users, trending, collections]
      properties:
        roasters: { type: array, items: { $ref: '#/components/schemas/RoasterSummary' } }
        coffees: { type: array, items: { $ref: '#/components/schemas/RatedCoffee' } }
        users: { type: array, items: { $ref: '#/components/schemas/UserSummary' } }
        trending: { type: array, items: { $ref: '#/components/schemas/TrendingCoffee' } }
        collections: { type: array, items: { $ref: '#/components/schemas/Collection' } }

    Collection:
      type: object
      required: [id, title, startsOn, endsOn, coffees]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        startsOn: { type: string, format: date }
        endsOn: { type: string, format: date }
        coffees:
          description: In the curator's order, without coffees that have no public brew.
          type: array
          items: { $ref: '#/components/schemas/Coffee' }

    CollectionWrite:
      description: >-
        `title` has 1 to 60 characters and `coffeeIds` at most 50 items.
      type: object
      required: [title, startsOn, endsOn, coffeeIds]
      properties:
        title: { type: string }
        startsOn: { type: string, format: date }
        endsOn: { type: string, format: date }
        coffeeIds: { type: array, items: { type: string, format: uuid } }

    CollectionList:
      type: object
      required: [collections]
      properties:
        collections: { type: array, items: { $ref: '#/components/schemas/Collection' } }

    UserSummary:
      type: object
      required: [id, handle, displayName, avatarKey]
      properties:
        id: { type: string, format: uuid }
        handle: { type: string }
        displayName: { type: string }
        avatarKey: { type: string, nullable: true }

    UserProfile:
      description: Counts cover public brews and visible posts only.
      allOf:
        - $ref: '#/components/schemas/UserSummary'
        - type: object
          required: [publicBrewCount, coffeeCount, postCount]
          properties:
            publicBrewCount: { type: integer }
            coffeeCount: { type: integer }
            postCount: { type: integer }

    UserList:
      type: object
      required: [users]
      properties:
        users: { type: array, items: { $ref: '#/components/schemas/UserSummary' } }

    Contact:
      type: object
      required: [email]
      properties:
        email: { type: string }

    PostType:
      type: string
      enum: [experience, preview, discussion]

    PostStatus:
      type: string
      enum: [visible, hidden, deleted]

    HiddenReason:
      description: Reports hid the post, a curator hid it, or its brew became private.
      type: string
      enum: [under_review, moderated, withdrawn]

    NewPost:
      description: >-
        An experience needs `brewId`, a preview needs `coffeeId`, and a discussion may have
        `coffeeId`. `text` has 1 to 1,000 characters.
      type: object
      required: [id, type, text]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/PostType' }
        text: { type: string }
        brewId: { type: string, format: uuid }
        coffeeId: { type: string, format: uuid }
        photoKey: { type: string }

    Post:
      type: object
      required:
        [
          id,
          author,
          type,
          text,
          brew,
          coffee,
          photo,
          likeCount,
          commentCount,
          liked,
          status,
          hiddenReason,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/UserSummary' }
        type: { $ref: '#/components/schemas/PostType' }
        text: { type: string }
        brew: { allOf: [{ $ref: '#/components/schemas/PublicBrew' }], nullable: true }
        coffee:
          description: The attached coffee, or the coffee of an experience's brew.
          allOf: [{ $ref: '#/components/schemas/Coffee' }]
          nullable: true
        photo: { allOf: [{ $ref: '#/components/schemas/Photo' }], nullable: true }
        likeCount: { type: integer }
        commentCount: { type: integer }
        liked:
          description: Whether the viewer likes the post.
          type: boolean
        status: { $ref: '#/components/schemas/PostStatus' }
        hiddenReason: { allOf: [{ $ref: '#/components/schemas/HiddenReason' }], nullable: true }
        createdAt: { type: string, format: date-time }

    PostList:
      type: object
      required: [posts]
      properties:
        posts: { type: array, items: { $ref: '#/components/schemas/Post' } }

    PostPage:
      type: object
      required: [posts, nextCursor]
      properties:
        posts: { type: array, items: { $ref: '#/components/schemas/Post' } }
        nextCursor: { type: string, nullable: true }

    FeedPage:
      type: object
      required: [posts, nextCursor, asOf]
      properties:
        posts: { type: array, items: { $ref: '#/components/schemas/Post' } }
        nextCursor: { type: string, nullable: true }
        asOf:
          description: The server time of the read, for `since` in FeedChangesRequest.
          type: string
          format: date-time

    FeedChangesRequest:
      type: object
      required: [since, postIds]
      properties:
        since: { type: string, format: date-time }
        postIds:
          description: Up to 1,000 posts that the client holds.
          type: array
          items: { type: string, format: uuid }

    FeedChanges:
      type: object
      required: [newPostIds, removedPostIds, asOf]
      properties:
        newPostIds:
          description: >-
            The newest 50 visible posts by other users created after `since`, without `postIds`.
          type: array
          items: { type: string, format: uuid }
        removedPostIds:
          description: The `postIds` that are no longer visible to the viewer.
          type: array
          items: { type: string, format: uuid }
        asOf: { type: string, format: date-time }

    FeedEventType:
      type: string
      enum: [ready, 'post:new', 'post:hidden', 'post:deleted']

    FeedEvent:
      description: >-
        `post:new` is not sent to the post's author or across a block.
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/FeedEventType' }
        postId: { type: string, format: uuid }

    LikeState:
      type: object
      required: [liked, likeCount]
      properties:
        liked: { type: boolean }
        likeCount: { type: integer }

    NewComment:
      type: object
      required: [id, text]
      properties:
        id: { type: string, format: uuid }
        text:
          description: 1 to 500 characters.
          type: string

    Comment:
      description: The comment of a deleted account has a null `author` and empty `text`.
      type: object
      required: [id, postId, author, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        postId: { type: string, format: uuid }
        author: { allOf: [{ $ref: '#/components/schemas/UserSummary' }], nullable: true }
        text: { type: string }
        createdAt: { type: string, format: date-time }

    CommentPage:
      type: object
      required: [comments, nextCursor]
      properties:
        comments: { type: array, items: { $ref: '#/components/schemas/Comment' } }
        nextCursor: { type: string, nullable: true }

    ReportReason:
      type: string
      enum: [spam, abuse, off_topic, other]

    NewReport:
      type: object
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/ReportReason' }

    ReportCount:
      type: object
      required: [reason, count]
      properties:
        reason: { $ref: '#/components/schemas/ReportReason' }
        count: { type: integer }

    ReportedPost:
      type: object
      required: [post, reports]
      properties:
        post: { $ref: '#/components/schemas/Post' }
        reports: { type: array, items: { $ref: '#/components/schemas/ReportCount' } }

    ReportedComment:
      type: object
      required: [comment, reports]
      properties:
        comment: { $ref: '#/components/schemas/Comment' }
        reports: { type: array, items: { $ref: '#/components/schemas/ReportCount' } }

    ReportQueue:
      description: Each list holds at most 100 items.
      type: object
      required: [posts, comments, hiddenPosts]
      properties:
        posts: { type: array, items: { $ref: '#/components/schemas/ReportedPost' } }
        comments: { type: array, items: { $ref: '#/components/schemas/ReportedComment' } }
        hiddenPosts: { type: array, items: { $ref: '#/components/schemas/Post' } }
