// An invented organization. Nothing outside dev/ knows these logins.

export const PASSWORD = 'kopi tubruk di beranda timur';

export const ADMIN = { username: 'admin', full_name: 'Yusuf Hakim', email: 'admin@polda.example' };

/** Code, name and the parent's code. */
export const UNITS = [
  ['SETUM', 'Sekretariat Umum'],
  ['OPS', 'Biro Operasi'],
  ['LOG', 'Biro Logistik'],
  ['SDM', 'Biro SDM'],
  ['LANTAS', 'Direktorat Lalu Lintas'],
  ['RESKOTA', 'Polres Tanjung Harapan'],
  ['SEKUTARA', 'Polsek Harapan Utara', 'RESKOTA'],
  ['SEKPANTAI', 'Polsek Pantai Timur', 'RESKOTA'],
];

/** Username (its unit's code, then its role), name, rank and post. */
export const USERS = [
  ['ops.clerk', 'Sari Wulandari', 'Bripka', 'Paur Tata Usaha'],
  ['ops.head', 'Bambang Prakoso', 'Kombes Pol', 'Kepala Biro Operasi'],
  ['ops.staff', 'Dimas Nugraha', 'AKP', 'Kasubbag Renmin'],
  ['log.clerk', 'Rina Marlina', 'Brigpol', 'Paur Tata Usaha'],
  ['log.head', 'Hendra Gunawan', 'Kombes Pol', 'Kepala Biro Logistik'],
  ['log.staff', 'Agus Setiawan', 'Kompol', 'Kabag Peralatan'],
  ['sdm.head', 'Lestari Handayani', 'Kombes Pol', 'Kepala Biro SDM'],
  ['setum.head', 'Wayan Sudarma', 'AKBP', 'Kepala Sekretariat Umum'],
  ['lantas.head', 'Maruli Siregar', 'Kombes Pol', 'Direktur Lalu Lintas'],
];

export const CATEGORIES = [
  ['OPS.1', 'Operasi kepolisian', 10],
  ['OPS.2', 'Pengamanan kegiatan masyarakat', 5],
  ['LOG.1', 'Peralatan dan kendaraan', 5],
  ['KEP.2.1', 'Pembinaan karier', 20],
  ['KEU.1', 'Anggaran', 10],
  ['TUK.1', 'Undangan dan rapat', 2],
];

export const LOGINS = [
  `Test logins (password for all: ${PASSWORD})`,
  ...[[ADMIN.username, ADMIN.full_name], ...USERS].map(
    ([username, name]) => `  ${username.padEnd(12)} ${name}`,
  ),
].join('\n');
