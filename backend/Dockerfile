# Build from the repository's root: docker build -f backend/Dockerfile .
FROM node:22-slim AS build
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
COPY contract/package.json contract/
COPY backend/package.json backend/
RUN npm ci --workspace backend
COPY tsconfig.strict.json ./
COPY contract contract
COPY backend backend
RUN npm run build:server && npm ci --workspace backend --omit dev

FROM node:22-slim
WORKDIR /app
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000 MEDIA_DIR=/data/media
RUN install -d -o node -g node /data/media
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/backend backend
USER node
EXPOSE 4000
HEALTHCHECK --interval=15s --timeout=5s --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "backend/dist/main.js"]
