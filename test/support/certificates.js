import { generate } from 'selfsigned';

/** `{ cert, key }` for an IP address. The certificate is its own authority. */
export async function certificateFor(ip) {
  const { cert, private: key } = await generate([{ name: 'commonName', value: ip }], {
    algorithm: 'sha256',
    keyType: 'ec',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip }] }],
  });
  return { cert, key };
}
