# NOT RUN: no Docker engine was at hand. See "With Docker" in docs/deployment.md.
services:
  server:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    env_file: .env
    environment:
      DATABASE_URL: postgres://busticket:${POSTGRES_PASSWORD:?set it in .env}@database/busticket
      # The host's nginx arrives from Docker's own private network.
      TRUSTED_PROXIES: uniquelocal
      METRICS_HOST: 0.0.0.0
      METRICS_PORT: 9464
    ports:
      - 127.0.0.1:3000:3000
      - 127.0.0.1:9464:9464
    volumes:
      - data:/data
      - backups:/backups
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_USER: busticket
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=busticket]
      interval: 5s

volumes:
  data:
  backups:
  database:
