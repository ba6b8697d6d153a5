/** Opens the database for Next's own servers, `next dev` and `next start`. */
export async function register(): Promise<void> {
  if (process.env.NEXT_RUNTIME === 'nodejs') {
    const [{ shared }, { openDatabase }, { readSettings }] = await Promise.all([
      import('@/lib/database/current'),
      import('@/lib/database/open'),
      import('@/lib/settings'),
    ]);
    // The `qr-attendance` command has opened it by now, and closes it too.
    if (shared.qrAttendanceDatabase) return;
    try {
      await openDatabase(readSettings());
    } catch (error) {
      // Thrown, it would leave Next answering every request with a 500.
      console.error((error as Error).message);
      process.exit(1);
    }
  }
}
