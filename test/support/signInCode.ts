/** The newest code mailed to an address. */
export async function mailedCode(world, email) {
  const [mail] = await world.standIns.mailer.sentTo(email);
  return mail.subject.slice(0, 6);
}

export function anotherCode(code, step = 1) {
  return String((Number(code) + step) % 1_000_000).padStart(6, '0');
}
