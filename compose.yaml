# GALLERY_DOMAIN=photos.example.com docker compose up -d
services:
  gallery:
    build: .
    init: true
    restart: unless-stopped
    environment:
      PUBLIC_URL: https://${GALLERY_DOMAIN:?Set GALLERY_DOMAIN to the server's host name}
      # Only Caddy can reach this container, from the private network that Compose makes.
      TRUST_PROXY: uniquelocal
    volumes:
      - data:/data

  caddy:
    image: caddy:2
    restart: unless-stopped
    environment:
      GALLERY_DOMAIN: ${GALLERY_DOMAIN}
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

volumes:
  data:
  certificates:
