// onnxruntime's Linux builds report usage unless this is set in the main thread before they load.
process.env.ORT_DISABLE_TELEMETRY = '1';
