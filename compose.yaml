# Needs DOMAIN and POSTGRES_PASSWORD in a .env file beside it. See docs/operator/one-server.md.
services:
  guestlist:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://postgres:${POSTGRES_PASSWORD:?}@postgres/postgres
      PUBLIC_URL: https://${DOMAIN:?}
      TRUST_PROXY: 1
    volumes:
      - guestlist:/data
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username postgres
      interval: 5s

  https:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN:?} --to guestlist:3000
    ports:
      - 80:80
      - 443:443
    volumes:
      - certificates:/data

volumes:
  guestlist:
  postgres:
  certificates:
