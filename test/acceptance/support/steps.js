// Things that several tests have someone do.
import sharp from 'sharp';

export async function composeToLogistics(phone, subject) {
  await phone.tab('Outbox');
  await phone.tap('Compose');
  await phone.tap('To: Choose units');
  await phone.tick(/^Biro Logistik/);
  await phone.tap('Done (1 chosen)');
  await phone.type('Subject', subject);
}

export async function fillRegister(
  phone,
  { subject, sender = 'Dinas Perhubungan', number = '551/22/DISHUB', day = '2024-02-12' },
) {
  await phone.type('Sender', sender);
  await phone.type('Letter number', number);
  await phone.pickDate(/^Letter date/, day);
  await phone.type('Subject', subject);
}

export async function approve(phone) {
  await phone.tap('Approve and send');
  await phone.tap('Send');
}

/** A white upright page with its top left quarter black, stored on its side with an EXIF turn. */
export async function turnedPhoto(name = 'foto.jpg') {
  const ink = { create: { width: 300, height: 400, channels: 3, background: 'black' } };
  const upright = await sharp(ink)
    .extend({ right: 300, bottom: 400, background: 'white' })
    .png()
    .toBuffer();
  return {
    name,
    bytes: await sharp(upright).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  };
}
