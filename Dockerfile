# The server only. `npm run check:standalone` runs the same steps without Docker.
FROM node:22-bookworm-slim AS dependencies
WORKDIR /app
COPY package.json package-lock.json ./
COPY domain/package.json domain/
COPY server/package.json server/
RUN npm ci --omit=dev --ignore-scripts -w server -w domain

FROM node:22-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0
WORKDIR /app
COPY --from=dependencies /app ./
COPY domain domain
COPY server server
USER node
EXPOSE 3000
# The command of `npm start`, without npm's own process.
CMD ["node", "--require", "tsx/cjs", "server/index.ts"]
