// Stands where Expo's bridge does: takes the module's calls as lines of text, and runs the Kotlin that needs no Android.
import app.tetheredgallery.cameralink.jvm.*
import kotlinx.coroutines.*
import java.io.File
import java.net.InetAddress
import java.net.Socket
import java.net.URI
import java.util.Base64
import java.util.concurrent.Executors
import kotlin.system.exitProcess

private val loopback = InetAddress.getByName("127.0.0.1")
private val channels = Channels()
private val sleepers = Sleepers()
private val bulkReads = java.util.Collections.synchronizedList(mutableListOf<Int>())

/** A socket read as a busy phone reads USB: every seventh read fails, and so does each large one after the first few. */
private class FlakyBulk(port: Int) : ByteChannel {
  private val socket = Socket(loopback, port).apply { tcpNoDelay = true }
  private var reads = 0
  private var largeReads = 0
  private val reader = BulkReader(READ_BYTES, { !socket.isClosed }) { buffer, length ->
    bulkReads.add(length)
    val fails = ++reads % 7 == 0 || (length > SMALL_READ_BYTES && ++largeReads > 2)
    if (fails) -1 else runCatching { socket.getInputStream().read(buffer, 0, length) }.getOrDefault(-1)
  }

  override fun read() = reader.read()

  override fun write(bytes: ByteArray) = socket.getOutputStream().write(bytes)

  override fun close() = socket.close()
}

private suspend fun call(name: String, args: List<String>): Any? {
  val int = { at: Int -> args[at].toInt() }
  val bytes = { at: Int -> Base64.getDecoder().decode(args[at]) }
  return when (name) {
    "sleep" -> sleepers.sleep(int(0), args[1].toDouble())
    "wake" -> sleepers.wake(int(0))
    "close" -> channels.close(int(0))
    else -> withContext(Dispatchers.IO) {
      when (name) {
        "localAddress" -> loopback.hostAddress
        "connect" -> channels.add(connectSocket(InetAddress.getByName(args[0]), int(1), int(2)) {})
        "connectBulk" -> channels.add(FlakyBulk(int(1)))
        "bulkReads" -> bulkReads.toList().joinToString(",")
        "listen" -> channels.add(Listener(loopback, int(0)))
        "accept" -> channels.add(channels.get<Listener>(int(0)).accept())
        "openDatagrams" -> channels.add(DatagramChannel(loopback, loopback, {}, {}))
        "sendDatagram" -> channels.get<DatagramChannel>(int(0)).send(bytes(1), args[2], int(3))
        "read" -> channels.get<ByteChannel>(int(0)).read()
        "write" -> channels.get<ByteChannel>(int(0)).write(bytes(1))
        "sha256File" -> File(args[0]).inputStream().sha256()
        "readStart" -> File(args[0]).inputStream().readStart(int(1))
        "copyFile" -> File(args[0]).inputStream().saveAs(File(args[1]))
        "shareSubnet" -> shareSubnet(InetAddress.getByName(args[0]), int(1), InetAddress.getByName(args[2]))
        "serverAnswers" -> serverAnswers { URI(args[0]).toURL().openConnection(java.net.Proxy.NO_PROXY) }
        else -> error("No function $name")
      }
    }
  }
}

private fun json(value: Any?): String = when (value) {
  is ByteArray -> """{"bytes":"${Base64.getEncoder().encodeToString(value)}"}"""
  is Throwable -> """{"error":"${value.javaClass.simpleName}"}"""
  is String -> """{"value":"$value"}"""
  is Int, is Boolean -> """{"value":$value}"""
  else -> """{"value":null}"""
}

fun main() {
  val moduleThread = CoroutineScope(Executors.newSingleThreadExecutor().asCoroutineDispatcher())
  for (line in generateSequence(::readLine)) {
    val words = line.split("\t")
    moduleThread.launch { println("${words[0]} ${json(runCatching { call(words[1], words.drop(2)) }.getOrElse { it })}") }
  }
  channels.closeAll()
  exitProcess(0)
}
