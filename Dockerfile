# NOT RUN: this file has never been built, because no Docker engine was at hand. Its commands are those of
# docs/deployment.md, which have been run.

FROM node:20-bookworm-slim AS package
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:20-bookworm-slim
# pg_dump and pg_restore 15, for backups. They must be as new as the database's server.
RUN apt-get update \
  && apt-get install --yes --no-install-recommends ca-certificates postgresql-client \
  && rm -rf /var/lib/apt/lists/*
RUN --mount=from=package,source=/tmp,target=/package \
  npm install --global --ignore-scripts /package/bus-ticket-running-*.tgz && npm cache clean --force
RUN install --directory --owner=node --group=node --mode=700 /data /backups

USER node
ENV MODE=production HOST=0.0.0.0 DATA_DIR=/data
EXPOSE 3000
HEALTHCHECK --start-period=60s \
  CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["bus-ticket-running"]
CMD ["start"]
