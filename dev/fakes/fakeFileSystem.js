// Fake of the JavaScript layer of @dr.pogodin/react-native-fs. `fileSystem` is
// its native layer: fileSystemHost.js, or the preview's proxy of it. Callbacks
// cannot cross that boundary, so a transfer reports progress once, at its end.

function addFileMethods ({ type, mtime, ...entry }) {
  return { ...entry, mtime: new Date(mtime), isFile: () => type === 'file', isDirectory: () => type === 'directory' }
}

export function createFakeFileSystem ({ fileSystem }) {
  let lastJobId = 0

  function uploadFiles ({ progress, ...options }) {
    const jobId = ++lastJobId
    const promise = fileSystem.uploadFiles({ ...options, jobId }).then(({ byteCount, ...result }) => {
      progress?.({ jobId, totalBytesSent: byteCount, totalBytesExpectedToSend: byteCount })
      if (result.statusCode >= 400) throw Object.assign(new Error(`HTTP status ${result.statusCode}`), { result })
      return result
    })
    return { jobId, promise }
  }

  function downloadFile ({ fromUrl, toFile, progress }) {
    const jobId = ++lastJobId
    const promise = fileSystem.downloadFile({ fromUrl, toFile, jobId }).then((result) => {
      progress?.({ jobId, bytesWritten: result.bytesWritten, contentLength: result.bytesWritten })
      return result
    })
    return { jobId, promise }
  }

  const stopTransfer = (jobId) => { fileSystem.stopTransfer(jobId) }

  return {
    DocumentDirectoryPath: fileSystem.DocumentDirectoryPath,
    CachesDirectoryPath: fileSystem.CachesDirectoryPath,
    TemporaryDirectoryPath: fileSystem.TemporaryDirectoryPath,
    exists: (path) => fileSystem.exists(path),
    stat: async (path) => addFileMethods(await fileSystem.stat(path)),
    readDir: async (path) => (await fileSystem.readDir(path)).map(addFileMethods),
    mkdir: (path) => fileSystem.mkdir(path),
    read: (path, length, position, encoding) => fileSystem.read(path, length, position, encoding),
    write: (path, contents, position, encoding) => fileSystem.write(path, contents, position, encoding),
    readFile: (path, encoding) => fileSystem.readFile(path, encoding),
    writeFile: (path, contents, encoding) => fileSystem.writeFile(path, contents, encoding),
    moveFile: (fromPath, toPath) => fileSystem.moveFile(fromPath, toPath),
    unlink: (path) => fileSystem.unlink(path),
    hash: (path, algorithm) => fileSystem.hash(path, algorithm),
    getFSInfo: () => fileSystem.getFSInfo(),
    uploadFiles,
    downloadFile,
    stopUpload: stopTransfer,
    stopDownload: stopTransfer
  }
}
