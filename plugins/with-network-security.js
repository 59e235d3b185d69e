const { X509Certificate } = require('node:crypto');
const fs = require('node:fs');
const withAndroidResources = require('./with-android-resources');

const CERTIFICATE = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;

// Only certificates are copied, so a private key in the same file never reaches a phone.
function readCertificates(file) {
  try {
    const blocks = fs.readFileSync(file, 'utf8').match(CERTIFICATE);
    if (!blocks) throw new Error('it holds no certificate');
    return blocks.map((block) => new X509Certificate(block).toString()).join('');
  } catch (cause) {
    throw new Error(`WARKAT_CA_FILE must name a PEM certificate: ${cause.message}`, { cause });
  }
}

const securityConfig = (anchors, { clearText }) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${clearText}">
    <trust-anchors>
      ${anchors.map((source) => `<certificates src="${source}" />`).join('\n      ')}
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/** On Android: no clear text, and trust in the organization's own authority where it has one. */
module.exports = (config, { authorityFile }) => {
  const anchors = authorityFile ? ['system', '@raw/organization_authority'] : ['system'];
  return withAndroidResources(config, {
    attributes: {
      'android:usesCleartextTraffic': 'false',
      'android:networkSecurityConfig': '@xml/network_security_config',
    },
    files: {
      'main/res/xml/network_security_config.xml': securityConfig(anchors, { clearText: false }),
      // A debug build loads its code from Metro over HTTP.
      'debug/res/xml/network_security_config.xml': securityConfig(anchors, { clearText: true }),
      ...(authorityFile && {
        'main/res/raw/organization_authority.pem': readCertificates(authorityFile),
      }),
    },
  });
};
