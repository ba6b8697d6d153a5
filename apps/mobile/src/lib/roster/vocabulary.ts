// Column headings as rosters spell them. Case, accents, spaces and punctuation do not matter.

export const HEADINGS = {
  fullName: `full name, complete name, first and last name, first name and last name,
    name and surname, name surname, last first, last name first name, first name last name,
    surname first name, nome completo, nome e sobrenome, nombre completo, nombre y apellido,
    nombre y apellidos, nombres y apellidos, apellido y nombre, apellidos y nombre,
    apellidos y nombres, apellidos nombre, nom complet, nom et prénom, nom prénom, prénom nom,
    prénom et nom, noms et prénoms, nom et prénoms, vollständiger name, vor und nachname,
    name vorname, nachname vorname, nome e cognome, cognome e nome, nominativo, volledige naam,
    imię i nazwisko, nazwisko i imię, jméno a příjmení, nume și prenume, ad soyad, adı soyadı,
    nama lengkap, nama penuh, họ và tên, họ tên, фио, ф и о, фамилия имя, фамилия имя отчество, піб,
    ονοματεπώνυμο, الاسم الكامل, نام و نام خانوادگی, שם מלא, पूरा नाम, ชื่อ สกุล, ชื่อ นามสกุล, 姓名,
    氏名, 学生姓名, 學生姓名, 员工姓名, 生徒氏名, 学生氏名, 성명`,
  /** The whole name when it stands alone, and one half of it beside a column for the other. */
  plainName: `name, names, nome, nomes, nombre, nombres, nom, noms, namen, naam, namn, navn, nimi,
    név, nume, jméno, meno, isim, nama, jina, имя, ім'я, име, όνομα, الاسم, اسم, نام, שם, नाम, নাম,
    பெயர், ชื่อ, 名前, お名前, 名字, 이름`,
  givenName: `first name, first names, first, fname, given name, given names, given, forename,
    forenames, other names, christian name, legal first name, first middle name, primeiro nome,
    nome próprio, primer nombre, prénom, prénoms, vorname, voornaam, roepnaam, förnamn, fornavn,
    etunimi, imię, imiona, křestní jméno, prenume, keresztnév, ad, adı, ime, nama depan, tên,
    الاسم الأول, שם פרטי, 名`,
  familyName: `last name, last names, last, lname, surname, surnames, family name, legal last name,
    sobrenome, apelido, último nome, apellido, apellidos, primer apellido, apellido paterno,
    apellido 1, cognoms, nom de famille, nachname, familienname, cognome, achternaam, familienaam,
    efternamn, etternavn, efternavn, sukunimi, nazwisko, příjmení, priezvisko, nume de familie,
    soyad, soyadı, prezime, nama belakang, фамилия, прізвище, επώνυμο, اسم العائلة, الاسم الأخير,
    نام خانوادگی, שם משפחה, นามสกุล`,
  leadingFamilyName: `姓, 姓氏, 苗字, 성, họ, họ đệm, họ và tên đệm, vezetéknév`,
  familyPrefixName: `tussenvoegsel, tussenvoegsels, voorvoegsel`,
  secondFamilyName: `segundo apellido, apellido materno, apellido 2`,
  ownId: `external id, id number, id no, sis id, sis user id, org defined id, enrollment, enrolment,
    enrollment number, enrolment number, enrollment no, enrolment no, enrollment id,
    registration number, registration no, registration id, reg no, reg number, roll number, roll no,
    roll, admission number, admission no, adm no, matriculation number, matric no, matric number,
    membership number, membership no, membership id, badge, badge number, badge id, emp id, emp no,
    personnel number, index number, matrícula, número de matrícula, n matrícula, no matrícula,
    número de identificação, número de id, número de identificación, ra, legajo, carné, carnet,
    matricule, numéro d'identification, matrikelnummer, matrikelnr, matr nr, mitgliedsnummer,
    mitgliedsnr, personalnummer, schülernummer, id nummer, matricola, studentnummer, leerlingnummer,
    lidnummer, medlemsnummer, opiskelijanumero, nr albumu, numer albumu, nr indeksu, numer indeksu,
    okul no, öğrenci numarası, nim, nis, nisn, mssv, mã số, mã sinh viên, табельный номер,
    номер зачетки, αριθμός μητρώου, الرقم الجامعي, رقم الطالب, מספר סטודנט, รหัสนักเรียน,
    รหัสนักศึกษา, 学号, 學號, 工号, 学籍番号, 学生番号, 社員番号, 会員番号, 학번, 사번`,
  plainId: `id, identifier, user id, uid, sid, identifiant, identificador, kennung, идентификатор`,
  /** An ID beside a word for a person ("Member no."); on its own it may count anything. */
  likelyId: `no, nr, n, num, number, code, ref, reference, número, código, numéro, nummer, codice,
    kod, номер, код, الرقم, رقم, מספר, 编号, 編號, 番号, 번호`,
};

/** Heads a column of names on its own, and adds nothing to another heading ("Student name"). */
export const PARTICIPANT = `student, participant, member, pupil, learner, attendee, employee, staff,
  trainee, candidate, person, people, player, athlete, child, children, volunteer, guest, singer,
  aluno, aluna, estudante, participante, membro, funcionário, colaborador, alumno, alumna,
  estudiante, miembro, socio, empleado, élève, étudiant, membre, stagiaire, schüler, teilnehmer,
  mitglied, mitarbeiter, studente, alunno, partecipante, leerling, deelnemer, elev, uczeń, öğrenci,
  siswa, mahasiswa, peserta, ученик, ученика, студент, студента, участник, الطالب, 学生, 生徒, 학생`;

export const OTHER_PERSON = `contact, parent, guardian, mother, father, spouse, friend, kin,
  teacher, instructor, tutor, advisor, manager, supervisor, coach, leader, mãe, pai, responsável,
  professor, madre, padre, profesor, mère, père, mutter, vater, lehrer`;

export const FILLER = `s, a, of, the, your, what, is, required, optional, do, da, de, del, du, l,
  des, di`;

/** A heading with one of these words is about neither a person's name nor their ID. */
export const OTHER_THING = `user, username, login, account, screen, file, sheet, list, group, team,
  class, course, section, school, company, business, employer, organization, organisation,
  department, event, room, project, program, assignment, family, household, emergency, middle, nick,
  maiden, mail, email, phone, mobile, cell, tel, address, street, city, zip, postcode, postal,
  gender, age, birth, dob, year, date, timestamp, note, status, score, amount, order, ticket, pin,
  password, integration, turma, curso, escola, empresa, usuário, telefone, celular, grupo, correo,
  teléfono, utilisateur, groupe, classe, cours, société, téléphone, courriel, kurs, firma, telefon, vendor, supplier,
  institution, club, whatsapp, телефон, 电话, 手机号, 電話番号, 전화번호`;

/** Headings that are also people's names, and so make no header by themselves. */
export const ALSO_A_NAME = /^(given|jina|nimi|meno|ime|ad|adi|ho|ten|elev|sid|ra|nim|nis|성)$/i;
