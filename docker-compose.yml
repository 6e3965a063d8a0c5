# PostgreSQL for a production server on the same machine. Compose reads the password from .env.
name: tolotra

services:
  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: tolotra
      POSTGRES_DB: tolotra
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    ports:
      # Loopback only: a port that Docker publishes bypasses the host's firewall.
      - 127.0.0.1:5432:5432
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=tolotra]
      interval: 5s
      retries: 12

volumes:
  database:
