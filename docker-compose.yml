name: chatpace

services:
  db:
    image: postgres:15
    environment:
      POSTGRES_USER: chatpace
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ['CMD', 'pg_isready', '--host', '127.0.0.1', '--username', 'chatpace']
      interval: 5s
      retries: 12
    restart: unless-stopped

  backend:
    build:
      context: .
      dockerfile: backend/Dockerfile
    env_file: .env
    environment:
      DATABASE_URL: postgres://chatpace:${POSTGRES_PASSWORD}@db/chatpace
      HOST: 0.0.0.0
      PORT: 4000
      MEDIA_DIR: /data/media
    ports:
      - '${HOST:-127.0.0.1}:${PORT:-4000}:4000'
    volumes:
      - media:/data/media
    depends_on:
      db:
        condition: service_healthy
    init: true
    stop_grace_period: 30s
    restart: unless-stopped

volumes:
  database:
  media:
