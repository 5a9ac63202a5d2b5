name: doorlight

x-service: &service
  restart: unless-stopped
  # Unlike the default driver, `local` rotates its files.
  logging:
    driver: local
  # Each connected phone or desktop takes one file descriptor in the relay and two in Caddy.
  ulimits:
    nofile: 131072

services:
  postgres:
    <<: *service
    image: postgres:17
    environment:
      POSTGRES_USER: doorlight
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in backend/.env}
    # Without these, PostgreSQL's error log can quote ids.
    command: postgres -c log_error_verbosity=terse -c log_min_error_statement=panic
    volumes:
      - postgres-data:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username doorlight
      interval: 5s
      retries: 12

  relay:
    <<: *service
    build:
      context: ..
      dockerfile: backend/Dockerfile
    init: true
    read_only: true
    environment:
      DATABASE_URL: postgresql://doorlight@postgres/doorlight
      # Outside the URL, the password needs no percent-encoding.
      PGPASSWORD: ${POSTGRES_PASSWORD}
      # The relay publishes no port, so only Caddy reaches it from a private address.
      TRUST_PROXY: uniquelocal
      RATE_LIMIT_SCALE: ${RATE_LIMIT_SCALE:-1}
      METRICS_HOST: 0.0.0.0
      METRICS_PORT: 9464
    depends_on:
      postgres:
        condition: service_healthy

  caddy:
    <<: *service
    image: caddy:2
    environment:
      RELAY_DOMAIN: ${RELAY_DOMAIN:?Set RELAY_DOMAIN in backend/.env}
    # IPv4 only: Docker would forward every IPv6 client from one address, with one rate limit.
    ports:
      - 0.0.0.0:80:80
      - 0.0.0.0:443:443
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy-data:/data
    depends_on:
      - relay

volumes:
  postgres-data:
  caddy-data:
