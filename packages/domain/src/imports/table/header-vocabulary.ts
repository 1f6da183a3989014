import type { IMPORT_FIELDS, ImportKind } from '../fields';

/** Comma-separated headers, best first. Case, accents, punctuation and spacing do not matter. */
export interface HeaderTerms {
  specific: string;
  /** Headers that mean the field only when no column has a specific one. */
  general?: string;
}

const STADIUM_HEADERS = `stadium, stadium name, venue, venue name, ground, ground name, stadiums,
  venues, grounds, estadio, nombre del estadio, stade, stadio, stadion, stadionname, stadyum,
  spielstätte, sportstätte, spielort, sportplatz, sportanlage, accommodatie, sportpark, impianto,
  anläggning, spillested, bane`;
const GENERAL_STADIUM_HEADERS = `arena, location, facility, site, sede, campo, cancha, recinto,
  lugar, local, terrain, lieu, locatie, platz, spelplats, obiekt, boisko, hřiště, kenttä, field,
  pitch, place, installation, instalación, helyszín`;
const NAME_HEADERS =
  'name, nombre, nom, nome, naam, navn, namn, nimi, nazwa, název, naziv, nume, név';

const city: HeaderTerms = {
  specific: `city, town, ciudad, localidad, municipio, población, cidade, ville, commune, città,
    comune, stadt, plaats, stad, miasto, miejscowość, město, grad, oraș, şehir, kaupunki, poststed`,
  general: 'ort, by, sted, locality, municipality',
};
const address: HeaderTerms = {
  specific: `address, street address, street, dirección, domicilio, calle, endereço, morada, adresse,
    rue, indirizzo, anschrift, straße, adres, straat, adress, adresa, ulica, osoite`,
};
const lat: HeaderTerms = {
  specific: `latitude, lat, latitud, latitudine, breitengrad, breite, breedtegraad, breddegrad,
    szerokość geograficzna`,
};
const lng: HeaderTerms = {
  specific: `longitude, lng, lon, long, longitud, longitudine, längengrad, länge, lengtegraad,
    lengdegrad, længdegrad, długość geograficzna`,
};

export const HEADER_VOCABULARY: {
  [Kind in ImportKind]: Record<(typeof IMPORT_FIELDS)[Kind][number], HeaderTerms>;
} = {
  fixtures: {
    date: {
      specific: `date, match date, game date, fixture date, start date, date time, kickoff at,
        fecha, data, datum, spieldatum, dato, päivämäärä, pvm, tarih`,
      general: `kickoff, kickoff time, start, start time, time, when, day, matchday, termin, anstoß,
        día, jour, giorno, dag, tid, timestamp`,
    },
    time: {
      specific: `kickoff time, kickoff, ko, ko time, start time, match time, time, local time, hora,
        horario, heure, horaire, coup d'envoi, ora, orario, uhrzeit, anstoß, anstoßzeit, anpfiff,
        zeit, tijd, aanvang, aanvangstijd, tid, tidspunkt, klokkeslett, avspark, kl, klo, aika,
        godzina, godz, čas, vrijeme, saat`,
      general: 'start, hour, beginn, spielzeit, inicio, ore',
    },
    homeTeam: {
      specific: `home team, home team name, home, home side, equipo local, equipa da casa, mandante,
        visitado, casa, équipe domicile, équipe recevante, domicile, recevant, squadra casa,
        squadra di casa, heimmannschaft, heimteam, heim, thuisteam, thuisploeg, thuis, hjemmelag,
        hjemmehold, hjemme, hemmalag, hemma, kotijoukkue, koti, gospodarz, gospodarze, domácí,
        domaćin, gazde, ev sahibi, hazai, local`,
      general: `home club, team 1, team a, equipo 1, équipe 1, squadra 1, mannschaft 1, time 1,
        host, hosts`,
    },
    awayTeam: {
      specific: `away team, away team name, away, away side, visiting team, visitor, visitors,
        equipo visitante, visitante, visita, fora, équipe extérieur, équipe visiteuse, extérieur,
        visiteur, visiteurs, squadra ospite, ospite, ospiti, trasferta, gastmannschaft, gastteam,
        auswärtsmannschaft, auswärtsteam, auswärts, gast, uitteam, uitploeg, uit, bezoekers,
        bortelag, borte, udehold, ude, bortalag, borta, vierasjoukkue, vieras, gość, goście, hosté,
        gost, oaspeți, deplasman, vendég`,
      general: `away club, team 2, team b, equipo 2, équipe 2, squadra 2, mannschaft 2, time 2,
        guest, guests`,
    },
    teams: {
      specific: `teams, fixture, match, game, matchup, partido, encuentro, equipos, jogo, partida,
        rencontre, affiche, partita, incontro, gara, begegnung, paarung, spielpaarung, partie,
        spiel, wedstrijd, kamp, ottelu, mecz, zápas, utakmica, meci, maç`,
      general: 'event, subject, summary, title',
    },
    stadium: { specific: STADIUM_HEADERS, general: `${GENERAL_STADIUM_HEADERS}, ort, sted` },
    competition: {
      specific: `competition, competition name, league, tournament, competición, torneo, liga,
        competição, campeonato, championnat, campionato, competizione, wettbewerb, staffel,
        competitie, turnering, tävling, sarja, rozgrywki, soutěž, natjecanje`,
      general: 'division, div, spielklasse, serie, række',
    },
    round: {
      specific: `matchday, matchweek, gameweek, wk, round number, round, jornada, rodada, journée,
        giornata, spieltag, speelronde, speeldag, runde, ronde, omgång, kierros, kolejka, kolo,
        etapa, hafta, forduló`,
      general: 'week, gw, rd, ronda, turno, tour, stage, phase, fase',
    },
    fixtureNo: {
      specific: `fixture no, fixture number, match no, match number, game no, game number, match id,
        fixture id, game id, número de partido, nº partido, nº jogo, numéro de match, nº match,
        numero gara, spielnummer, spiel nr, spielkennung, wedstrijdnummer, wedstrijd nr, kampnummer,
        kamp nr, matchnummer, match nr, nr meczu`,
      general: 'match, game, fixture, spiel, partido, jogo, kamp, id',
    },
    season: { specific: 'season, temporada, época, saison, stagione, seizoen, sesong, säsong' },
    status: { specific: 'status, match status, estado del partido, statut, stato' },
    timeZone: { specific: 'time zone, tz, zona horaria, fuseau horaire, fuso orario, zeitzone' },
    city: { specific: city.specific },
    address,
    lat,
    lng,
  },
  referees: {
    fullName: {
      specific: `full name, referee name, nombre completo, nombre y apellidos, apellidos y nombre,
        nome completo, nom complet, nom et prénom, nom prénom, nome e cognome, cognome e nome,
        nominativo, imię i nazwisko, nazwisko i imię, ime i prezime, prezime i ime, ad soyad,
        name of referee, official name, member name, name and surname, first and last name,
        nombre del árbitro, nombre y apellido, apellidos nombre, nome do árbitro, nom de l'arbitre,
        prénom nom, prénom et nom, cognome nome, name vorname, vorname name, vorname nachname,
        nachname vorname, vor und nachname, volledige naam, fullt navn, jméno a příjmení,
        příjmení a jméno, nume și prenume, ονοματεπώνυμο`,
      // General terms match only a whole header, so "Club name" is not taken for the referee's.
      general: `${NAME_HEADERS}, referee, official, árbitro, arbitre, schiedsrichter,
        scheidsrechter, dommer, domare, sędzia`,
    },
    firstName: {
      specific: `first name, first names, given name, forename, nombres, primeiro nome,
        prénom, vorname, voornaam, fornavn, förnamn, etunimi, imię, jméno, ime, prenume,
        roepnaam, keresztnév, όνομα`,
      general: 'first, voorletters, initials',
    },
    middleName: {
      specific: `middle name, middle names, tussenvoegsel, tussenvoegsels, voorvoegsel, mellomnavn,
        mellemnavn, segundo nombre, drugie imię`,
    },
    lastName: {
      specific: `last name, surname, family name, apellidos, apellido, apelido, sobrenome,
        nom de famille, cognome, nachname, familienname, achternaam, etternavn, efternavn,
        efternamn, sukunimi, nazwisko, příjmení, prezime, soyad, primer apellido, apellido 1,
        vezetéknév, επώνυμο`,
      general: 'last',
    },
    secondLastName: {
      specific: 'second last name, second surname, segundo apellido, apellido 2, 2º apellido',
    },
    email: {
      specific: `email, email address, mail, correo, correo electrónico, courriel, adresse email,
        posta elettronica, email adresse, emailadres, epost, sähköposti, eposta`,
    },
    phone: {
      specific: `mobile, mobile phone, mobile number, cell, cell phone, móvil, celular, telemóvel,
        portable, cellulare, handy, mobil, mobiel, mobilnummer, gsm, phone, phone number, telephone,
        tel, teléfono, telefone, telefon, telefonnummer, telefoon, telefoonnummer, tlf, puhelin,
        mobiltelefon, handynummer, mobilnr, komórka, mobitel, matkapuhelin, puhelinnumero,
        telefonszám, κινητό, τηλέφωνο`,
      general: 'contact number, contact',
    },
    licenceNo: {
      specific: `licence no, licence number, licence, license no, license number, license, licencia,
        licença, licenza, tessera, matricola, lizenz, lizenznummer, lizenz nr, ausweisnummer,
        ausweis nr, licentie, licentienummer, relatienummer, lisens, lisensnummer, licens,
        licensnummer, licencja, nr licencji, licenca`,
      general: `registration number, registration no, referee id, member id, membership no, fan,
        nº colegiado, número de colegiado, codice meccanografico, cod mecc, relatiecode,
        bondsnummer, domar id, dommer id, igazolványszám, αριθμός μητρώου`,
    },
    category: {
      specific: 'category, categoría, catégorie, kategorie, kategori, kategoria, kategorija',
      general: 'level, grade, class, nivel, niveau, livello, klasse, klasa, nivå',
    },
    duties: {
      specific: 'duties, duty, funciones, especialidad',
      general: 'role, roles, función, função, fonction, ruolo, funktion, rolle, rol',
    },
  },
  stadiums: {
    name: { specific: `${STADIUM_HEADERS}, ${NAME_HEADERS}`, general: GENERAL_STADIUM_HEADERS },
    city: { ...city, general: `${city.general}, location` },
    address,
    lat,
    lng,
    location: {
      specific: `coordinates, coords, lat lng, lat long, lat lon, latitude longitude, gps,
        coordenadas, coordonnées, coordinate, koordinaten, coördinaten, koordinater, location`,
    },
  },
  teams: {
    name: {
      specific: `team, team name, teams, equipo, equipa, équipe, squadra, mannschaft, ploeg, lag,
        hold, joukkue, drużyna, tým, momčad, echipa, takım, full name, ${NAME_HEADERS}`,
      general: 'club, club name, clube, verein, klub, klubb, società, time',
    },
    shortName: {
      specific: `short name, short, abbreviation, abbr, abbrev, nombre corto, abreviatura, sigla,
        nom court, abréviation, kurzname, kürzel, abkürzung, afkorting, kortnavn, skrót`,
      general: 'code, tla',
    },
    stadium: {
      specific: `home stadium, home ground, home venue, hjemmebane, ${STADIUM_HEADERS}`,
      general: 'arena, campo, cancha, terrain, pitch',
    },
  },
};

/** A header with one of these words is about something else, as "Home score" and "End time" are. */
export const UNRELATED_WORDS = new Set(
  `id score scores goals goal result xg odds points pts end ends finish birth created updated
  modified state country capacity code type url link logo image slot half manager coach colour color
  kit goles gols tore buts ende fin emergency parent old previous original expiry expires valid`.split(
    /\s+/,
  ),
);
