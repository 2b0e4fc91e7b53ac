import type {ColumnField} from '../../../../core/import/columns';
import {normalizeText} from '../../../../core/text/normalizeText';
import {getHeaderKey} from '../../files/readTable';

/** Headers that mean a job title in one export and an honorific in another. */
const AMBIGUOUS_TITLES = 'title, titel, titre, título, titolo, tytuł';

/** Whole headers, compared without letter case, accents, digits, spaces and punctuation. */
const HEADERS_BY_FIELD: Partial<Record<ColumnField, string>> = {
  name: `name, names, full name, display name, formatted name, contact, contact name, contact person,
    person, person name, your name, first and last name, name surname, customer name, client name,
    guest name, attendee, attendee name, member name, employee name, student name, lead name, fn, who,
    anzeigename, angezeigter name, vollständiger name, vor- und nachname, ansprechpartner, kontakt,
    nom, nom complet, nom à afficher, nom et prénom, nombre, nombres, nombre completo,
    nombre y apellidos, nombre y apellido, nombre mostrado, nombre para mostrar, contacto, nome,
    nome completo, nome e cognome, nome visualizzato, nominativo, contato, naam, volledige naam,
    weergavenaam, namn, navn, nimi, név, nume, nama, imię i nazwisko, nazwa, nazwa wyświetlana, jméno,
    ad soyad, adı soyadı, isim, имя, фио, полное имя, отображаемое имя, ім'я, піб, όνομα,
    ονοματεπώνυμο, 氏名, 名前, お名前, 表示名, 姓名, 名字, 联系人, 显示名称, 이름, 성명, الاسم, שם, שם מלא, họ và tên`,
  givenName: `first name, first, given name, given, forename, fname, christian name, vorname, prénom,
    nombre de pila, primer nombre, primeiro nome, nome próprio, voornaam, förnamn, fornavn, etunimi,
    imię, křestní jméno, keresztnév, utónév, prenume, ad, adı, 名, שם פרטי, الاسم الأول`,
  middleName: `middle name, middle, middle initial, additional name, weitere vornamen,
    zweiter vorname, deuxième prénom, segundo nombre, segundo nome, nome do meio, secondo nome,
    middelste naam, tussenvoegsel, mellannamn, mellemnavn, mellomnavn, toinen nimi, drugie imię,
    ikinci ad, отчество, по батькові, ミドル ネーム, 中间名, 中間名, 중간 이름`,
  familyName: `last name, last, family name, surname, lname, nachname, familienname, nom de famille,
    apellido, apellidos, primer apellido, segundo apellido, apellido paterno, apellido materno,
    sobrenome, último nome, cognome, achternaam, efternamn, efternavn, etternavn, sukunimi, nazwisko,
    příjmení, priezvisko, vezetéknév, soyad, soyadı, фамилия, прізвище, επώνυμο, 姓, 姓氏, 성,
    שם משפחה, اسم العائلة`,
  company: `company, company name, current company, organization, organisation, organization name,
    organisation name, org, employer, business name, account name, firm, workplace, firma, firmenname,
    unternehmen, société, entreprise, empresa, organización, compañía, organização, società, azienda,
    organizzazione, bedrijf, organisatie, företag, virksomhed, yritys, společnost, cég, şirket,
    организация, компания, організація, компанія, εταιρεία, 会社名, 会社, 勤務先, 公司, 单位, 회사, الشركة, חברה`,
  title: `${AMBIGUOUS_TITLES}, job title, job, position, current position, role, designation,
    organization title, funktion, berufsbezeichnung, poste, fonction, puesto, cargo, posizione,
    ruolo, functie, befattning, stilling, tehtävänimike, stanowisko, funkce, beosztás, iş unvanı,
    должность, посада, 役職, 职务, 职位, 職稱, 직함, 직책, תפקיד`,
  profileUrl: `url, link, profile, profile url, profile link, web, web page, personal web page,
    website, website value, homepage, webseite, page web, site web, site, página web, sitio web,
    página da web, sito web, webpagina, webbsida, strona sieci web, веб-страница, сайт, web ページ,
    网页, 網頁, 웹 페이지`,
  tags: `tag, tags, label, labels, category, categories, group, groups, group membership, lists,
    kategorie, kategorien, gruppe, catégorie, groupe, categoría, categorías, etiquetas, grupo,
    categorieën, kategorier, категории, 分類項目, 分類, 类别, 類別, 범주 항목`,
  birthday: `birthday, birth date, date of birth, dob, bday, born, geburtstag, geburtsdatum,
    anniversaire, date de naissance, cumpleaños, fecha de nacimiento, data de nascimento, nascimento,
    compleanno, data di nascita, verjaardag, geboortedatum, födelsedag, fødselsdag, syntymäpäivä,
    urodziny, data urodzenia, narozeniny, datum narození, születésnap, doğum günü, doğum tarihi,
    день рождения, дата рождения, день народження, 誕生日, 生年月日, 生日, 出生日期, 생일, 생년월일`,
  birthDayOfMonth: 'day of birth, jour de naissance, día de nacimiento, giorno di nascita',
  birthMonth:
    'birth month, month of birth, geburtsmonat, mois de naissance, mes de nacimiento, mese di nascita',
  birthYear:
    'birth year, year of birth, geburtsjahr, année de naissance, año de nacimiento, anno di nascita',
  anniversary: `anniversary, wedding anniversary, anniversary date, wedding date, jahrestag,
    hochzeitstag, anniversaire de mariage, anniversaire de mariage ou fête, aniversario,
    aniversário de casamento, datas especiais, anniversario, speciale datum, trouwdag, årsdag,
    rocznica, výročí, годовщина, 記念日, 纪念日, 紀念日, 기념일`,
  customDate: 'event value',
  notes: `note, notes, comment, comments, remarks, description, memo, notiz, notizen, bemerkung,
    bemerkungen, kommentar, remarques, commentaires, notas, comentarios, observaciones, anotações,
    observações, notities, opmerkingen, anteckningar, notatki, uwagi, poznámky, notlar, заметки,
    примечания, メモ, 備考, 备注, 附注, 記事, 메모`,
  phone: 'number, contact number, contact no, callback, isdn, pager, nummer, numéro, номер',
  photo: 'photo',
  ignored: 'file as, initials, initialen, initiales, iniciales, iniciais, iniziali',
};

const FIELDS_BY_KEY = new Map(
  Object.entries(HEADERS_BY_FIELD).flatMap(([field, headers]) =>
    headers.split(',').map(header => [getHeaderKey(header), field as ColumnField] as const),
  ),
);

/** Parts of normalized headers. The first match wins. */
const FIELD_PATTERNS: [RegExp, ColumnField][] = [
  // Google's label columns are read with their value columns.
  [/(\d|mail|phone) (type|label)$/, 'ignored'],
  // Somebody else's data, or data about an address or a number.
  [
    /assist|asistente|manager|spouse|partner|parent|emergency|referr|owner|phonetic|yomi|fax|telecopie|faks|факс|传真|傳真|팩스/,
    'details',
  ],
  [
    /\b(opt|status|consent|verified|subscri\w+|permission|carrier|provider|ext|extension|code|street|city)\b/,
    'details',
  ],
  [/\b(first|given) name\b/, 'givenName'],
  [/\b(last|family) name\b|\bsurname\b/, 'familyName'],
  [/\bfull name\b/, 'name'],
  [/\b(name|nom|nombre|nome)\b|weergave|表示名|显示名|имя/, 'details'],
  [
    /\be ?mail|\bmail(s|adres\w*)?\b|\be ?post|courriel|messagerie|electroni|elettronica|\bcorreo|sahkoposti|почт[аы]|пошта|メール|邮件|郵件|邮箱|메일|بريد ال/,
    'email',
  ],
  [
    /phone|tele?fo+n|\b(tel|tlf|cell|mob|handy|portable|gsm|whats ?app|landline)\b|\bmobi[el]|cell?ular|movil|telemovel|rufnummer|puhelin|телефон|мобильн|τηλεφων|電話|电话|携帯|手机|手機|전화|휴대폰|هاتف|טלפון/,
    'phone',
  ],
  [/\blinked ?in( (url|profile|link))*$/, 'profileUrl'],
  [/^(birthday|date of birth|birth date|dob)\b/, 'birthday'],
];

/** Returns null for a header that says nothing about its column. */
export function identifyHeader(header: string): ColumnField | null {
  // Only the accent tells the Portuguese birthday from the Spanish anniversary.
  if (header.normalize().toLowerCase() === 'aniversário') {
    return 'birthday';
  }
  const words = normalizeText(header.replace(/(?<=[a-z])(?=[A-Z\d])/g, ' '))
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
  return (
    FIELDS_BY_KEY.get(getHeaderKey(header)) ??
    FIELD_PATTERNS.find(([pattern]) => pattern.test(words))?.[1] ??
    null
  );
}

export function isAmbiguousTitle(header: string): boolean {
  return AMBIGUOUS_TITLES.split(',').map(getHeaderKey).includes(getHeaderKey(header));
}
