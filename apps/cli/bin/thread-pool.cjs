// Images, password hashes and file writes share libuv's four threads, which must not leave an upload waiting.
// CommonJS, because the size is read at the first asynchronous file access, and loading an ES module is one.
process.env.UV_THREADPOOL_SIZE ??= String(Math.max(16, process.getBuiltinModule('node:os').availableParallelism() * 4));
