# The API with Ollama on one machine that has an NVIDIA GPU. See docs/deployment.md.
name: crisper

services:
  api:
    build: .
    env_file: .env
    environment:
      HOST: 0.0.0.0
      PORT: 3000
      MODEL_BASE_URL: http://ollama:11434/v1
    ports:
      # Loopback only: an HTTPS proxy on the host is the public entry.
      - 127.0.0.1:${PORT:-3000}:3000
    depends_on:
      pull-model:
        condition: service_completed_successfully
    read_only: true
    restart: unless-stopped
    # Long enough for an upload (45 s) and its model call (40 s) to finish.
    stop_grace_period: 90s

  ollama:
    image: ollama/ollama
    environment:
      OLLAMA_CONTEXT_LENGTH: 16384
      OLLAMA_NUM_PARALLEL: ${MODEL_CONCURRENCY:-2}
      # Keeps the model loaded, so that no scan waits for it.
      OLLAMA_KEEP_ALIVE: -1
      OLLAMA_NO_CLOUD: 1
    volumes:
      - models:/root/.ollama
    healthcheck:
      test: [CMD, ollama, list]
      interval: 5s
    restart: unless-stopped
    deploy:
      resources:
        reservations:
          devices:
            - driver: nvidia
              count: all
              capabilities: [gpu]

  pull-model:
    image: ollama/ollama
    environment:
      OLLAMA_HOST: ollama:11434
    command: [pull, '${MODEL_NAME:?Copy .env.example to .env and set MODEL_NAME}']
    depends_on:
      ollama:
        condition: service_healthy

volumes:
  models:
