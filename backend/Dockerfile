# Build from the repository root: docker build --file backend/Dockerfile .
FROM node:22-slim AS build
WORKDIR /workspace
COPY .npmrc package.json package-lock.json ./
COPY protocol/package.json protocol/
COPY backend/package.json backend/
RUN npm ci --workspace backend --ignore-scripts
COPY protocol protocol
COPY backend backend
RUN npm run build --workspace backend

# The bundle contains its dependencies, so this stage has no node_modules.
FROM node:22-slim
WORKDIR /relay
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000
COPY --from=build /workspace/backend/dist dist
COPY --from=build /workspace/backend/migrations migrations
USER node
EXPOSE 4000
HEALTHCHECK --interval=10s --timeout=5s --start-period=30s \
  CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(response => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "dist/main.js"]
