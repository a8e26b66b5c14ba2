# Untried: this image has never been built. The package that it installs is checked by CI.
FROM node:22-bookworm-slim AS package
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:22-bookworm-slim
RUN --mount=from=package,source=/tmp,target=/package \
    ONNXRUNTIME_NODE_INSTALL=skip npm install --global /package/art-inventory-*.tgz \
    && npm cache clean --force \
    && install -d -o node -g node -m 700 /data /model /backups
USER node
WORKDIR /data
# Beyond loopback the server starts only with TLS_CERT_FILE and TLS_KEY_FILE, or with TRUST_PROXY.
ENV HOST=0.0.0.0 PORT=3000 DATA_DIR=/data MODEL_DIR=/model
VOLUME /data /model
EXPOSE 3000
ENTRYPOINT ["art-inventory"]
CMD ["serve"]
