FROM rust:1.95-bookworm AS build
WORKDIR /build
COPY . .
ENV SQLX_OFFLINE=true
RUN --mount=type=cache,target=/usr/local/cargo/registry \
    --mount=type=cache,target=/build/target \
    cargo build --release --locked && cp target/release/hallnote-server /usr/local/bin/
RUN mkdir -p /var/lib/hallnote/photos

# Has glibc and the CA certificates that the S3 client needs, and runs as an unprivileged user.
FROM gcr.io/distroless/cc-debian12:nonroot
COPY --from=build /usr/local/bin/hallnote-server /usr/local/bin/
# A new volume takes the owner of its mount point, which would otherwise be root.
COPY --from=build --chown=nonroot:nonroot /var/lib/hallnote /var/lib/hallnote
ENV BIND_ADDRESS=0.0.0.0:8080 NO_COLOR=1
EXPOSE 8080
ENTRYPOINT ["/usr/local/bin/hallnote-server"]
CMD ["serve"]
