FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm run build && npm pack --ignore-scripts && mv guestlist-*.tgz /guestlist.tgz

FROM node:24-slim
COPY --from=build /guestlist.tgz /tmp/
RUN npm install --global /tmp/guestlist.tgz && rm /tmp/guestlist.tgz && install -d -o node -g node /data
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health').then((answer) => process.exit(answer.ok ? 0 : 1))"]
ENTRYPOINT ["guestlist"]
CMD ["serve"]
