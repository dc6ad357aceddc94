version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - exhaustive
    - gocritic
    - gosec
    - modernize
    - nilerr
    - noctx
    - revive
    - testifylint
    - unconvert
    - unparam
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    testifylint:
      # Cleanup functions use assert, so that one failure does not skip the rest of the cleanup.
      disable: [require-error]
    # Imports run cmd → app → transports → features → foundations → model.
    depguard:
      rules:
        model:
          files: ['**/internal/model/*']
          list-mode: lax
          deny:
            - pkg: peaberry/
              desc: models import nothing from this module
        foundations:
          files:
            - '**/internal/{apperror,config,database,event,mail,pagination,ratelimit,text,unpublish,view,visibility}/*'
            - '!$test'
          list-mode: lax
          allow:
            - peaberry/internal/apperror
            - peaberry/internal/config
            - peaberry/internal/model
            - peaberry/internal/pagination
            - peaberry/internal/text
            - peaberry/internal/visibility
          deny:
            - pkg: peaberry/internal/
              desc: foundations import no feature or transport
        features:
          files:
            - '**/internal/**'
            - '!**/internal/{app,apitest,httpapi,jobs,realtime}/*'
            - '!$test'
          list-mode: lax
          deny:
            - { pkg: peaberry/internal/httpapi, desc: features import no transport }
            - { pkg: peaberry/internal/jobs, desc: features import no transport }
            - { pkg: peaberry/internal/realtime, desc: features import no transport }
            - { pkg: github.com/labstack/echo, desc: only httpapi uses Echo }
            - { pkg: github.com/hibiken/asynq, desc: only jobs uses asynq }
            - { pkg: github.com/gorilla/websocket, desc: only realtime uses WebSocket }
        wiring:
          files: ['**/internal/**', '!**/internal/apitest/*', '!$test']
          list-mode: lax
          deny:
            - { pkg: peaberry/internal/app$, desc: only commands and apitest assemble a server }
        production:
          files: ['$all', '!**/internal/apitest/*', '!$test']
          list-mode: lax
          deny:
            - { pkg: peaberry/internal/apitest, desc: only tests import test support }
            - { pkg: peaberry/internal/ocr/ocrtest, desc: only tests import test support }
  exclusions:
    presets: [common-false-positives, std-error-handling]
    rules:
      - path: _test\.go|cmd/benchmark/
        linters: [gosec]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [peaberry]
