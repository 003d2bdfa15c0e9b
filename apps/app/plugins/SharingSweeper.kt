import android.app.AlarmManager
import android.app.PendingIntent
import android.content.BroadcastReceiver
import android.content.Context
import android.content.Intent
import android.os.SystemClock
import java.io.File

/** Removes the decrypted copies made for other apps, also after the process has died. */
class SharingSweeper : BroadcastReceiver() {
  override fun onReceive(context: Context, intent: Intent) {
    folder(context).deleteRecursively()
  }

  companion object {
    // The same two values as in lib/platform/sharing.ts.
    private const val FOLDER = "Sharing"
    private const val KEPT_MS = 600000L

    fun schedule(context: Context) {
      if (folder(context).list().isNullOrEmpty()) return
      alarms(context).setAndAllowWhileIdle(
        AlarmManager.ELAPSED_REALTIME_WAKEUP,
        SystemClock.elapsedRealtime() + KEPT_MS,
        sweep(context),
      )
    }

    fun cancel(context: Context) {
      alarms(context).cancel(sweep(context))
    }

    private fun folder(context: Context): File = File(context.cacheDir, FOLDER)

    private fun alarms(context: Context): AlarmManager =
      context.getSystemService(Context.ALARM_SERVICE) as AlarmManager

    private fun sweep(context: Context): PendingIntent =
      PendingIntent.getBroadcast(
        context,
        0,
        Intent(context, SharingSweeper::class.java),
        PendingIntent.FLAG_IMMUTABLE,
      )
  }
}
