FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:22-bookworm-slim
RUN --mount=type=bind,from=build,source=/tmp,target=/packed \
    npm install --global /packed/tethered-gallery-*.tgz && npm cache clean --force \
    && install -d -o node -g node /data
USER node
ENV HOST=0.0.0.0 PORT=4780 DATA_DIR=/data
VOLUME /data
EXPOSE 4780
HEALTHCHECK --start-period=60s \
    CMD node -e "fetch('http://127.0.0.1:' + process.env.PORT + '/health').then((reply) => process.exit(reply.ok ? 0 : 1))"
ENTRYPOINT ["tethered-gallery"]
CMD ["serve"]
