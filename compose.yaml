# Untried: this file has never been run. See "Docker" in docs/operating.md.
services:
  server:
    build: .
    init: true
    restart: unless-stopped
    ports:
      - '443:3000'
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL to the https:// address that phones will use}
      TLS_CERT_FILE: /tls/fullchain.pem
      TLS_KEY_FILE: /tls/privkey.pem
    volumes:
      - data:/data
      - model:/model
      - backups:/backups
      - ./tls:/tls:ro
    stop_grace_period: 20s

volumes:
  data:
  model:
  backups:
