// Words that rosters use, in the main European languages. An underscore joins a phrase. Case,
// accents and punctuation are ignored in comparisons.

export const DAY_OFF_WORDS = `
  off day_off off_day off_duty off_shift days_off rest rest_day rd rdo do wo w_off week_off
  weekoff weekly_off x xx xxx o na none nil null nan no false free closed not_scheduled no_shift
  no_shifts not_working zero_day zero_hours frei ruhetag geschlossen libre libra descanso fiesta
  cerrado repos ferme riposo libero chiuso folga vrij wolne ledig fri vapaa volno liber выходной
  вихідний ρεπό comp_off not_in non_working_day nwd rostered_off wunschfrei dienstfrei dia_libre
  repos_hebdo repos_hebdomadaire jour_de_repos smonto dsr vrije_dag roostervrij dzien_wolny fridag
  vapaapaiva szabadnap slobodan laisva libur`;

export const LEAVE_WORDS = `
  leave al sl pto rto uto loa lwop toil lieu vac vaca vacay vacation hol hols holiday holidays ph
  bh sick ill absent absence unavailable unavail not_available time_off req_off request_off
  requested_off ro maternity paternity bereavement jury cancelled canceled urlaub krank krankheit
  abwesend abwesende feiertag freistellung elternzeit ferien zeitausgleich vacaciones baja
  incapacidad permiso festivo ausente conge conges cp rtt maladie malade ferie vacances malattia
  permesso assente ferias atestado verlof vakantie ziek urlop sjuk syg syk loma dovolena nemoc
  concediu отпуск больничный annual_leave study_leave furlough fmla ooo out_of_office requested
  uberstundenabbau mutterschutz licencia asuntos_propios feriado licenca afastado afastamento
  recup recuperation arret recupero congedo festivita feestdag afwezig chorobowe zwolnienie
  semester tjanstledig foraldraledig avspasering afspadsering sykmeldt permisjon sairas sairasloma
  vuosiloma szabadsag atostogos godisnji bolovanje izinli raporlu cuti sakit`;

/** Beside a range, these state the hours of time off or of availability. Alone, they can be headings. */
export const NON_SHIFT_LABELS = `
  personal personal_day personal_time unpaid unpaid_time not_available cant_work cannot_work away
  available availability preferred`;

export const BREAK_WORDS = `
  break breaks brk meal pause pausen pausa pauze przerwa rast tauko descanso intervalo coupure
  mittagspause перерыв обед pauza prestavka szunet pertrauka refeicao colacion istirahat`;

/** A break if it is short, and otherwise the name of a shift. */
export const MEAL_WORDS = "lunch dinner tea comida almuerzo repas dejeuner pranzo almoco mittag";

export const MORNING_WORDS = `
  am morning mornings early earlies breakfast brunch opener day days lunch fruh fruhdienst
  fruhschicht vormittag tagdienst manana matin mattina mattino manha ochtend vroeg rano morgon
  morgen aamu утро день matutino matinee diurno vroege dagdienst ochtenddienst ranni dagvakt
  dagvagt formiddag delelott dimineata pagi`;

export const EVENING_WORDS = `
  pm afternoon afternoons evening evenings eve late lates dinner closer closing close twilight
  swing spat spatdienst spatschicht nachmittag abend tarde soir apres_midi pomeriggio sera middag
  avond laat popoludnie kvall aften ilta вечер vespertino soiree avonddienst odpoledni kveld
  kveldsvakt aftenvagt eftermiddag ettermiddag delutan seara aksam siang`;

export const NIGHT_WORDS = `
  night nights overnight ovn graveyard nacht nachtdienst nachtschicht noche nuit notte noite noc
  nocna natt ночь nite nightshift nachtwache nocturno noturno notturno nocka nocni nattevakt
  nattevagt ejszaka noapte gece malam third_shift 3rd_shift`;

export const ROLE_WORDS = `
  manager managers management mgr mod assistant asst deputy supervisor supervisors lead leader
  leaders senior junior head general duty shift team crew staff trainee training intern volunteer
  server servers waiter waitress waiters host hosts hostess bar bartender bartenders barback
  barista busser runner expo cook cooks chef chefs sous line prep grill fry pizza salad dish
  dishes dishwasher kp porter kitchen floor front back of house foh boh patio counter drive thru
  till tills clerk cashier cashiers register checkout stock stockroom warehouse sales associate
  service customer deli bakery baker produce driver drivers delivery reception receptionist desk
  office admin security guard cleaner cleaning housekeeping maintenance nurse nurses rn lpn cna
  hca charge doctor doctors registrar consultant carer pharmacist pharmacy tech technician ward
  clinic icu triage theatre lab support operator agent lifeguard on call oncall cover float
  meeting full part time casual weekend store shop mid middle open long double split kuche theke
  kasse leitung pflege empfang lager buro verkauf cocina barra sala caja camarero camarera
  cocinero encargado cuisine salle caisse plonge accueil serveur serveuse cucina cassa keuken
  bediening kassa cozinha kierownik sprzedawca turno dienst schicht intermedio partido azubi
  aushilfe stagiaire`;

export const SHIFT_WORDS = `
  shift shifts duty dienst schicht turno poste zmiana smena vakt vagt pass vuoro muszak tura`;

export const UNASSIGNED_WORDS = `
  open_shift open_shifts unassigned unfilled vacancy vacant tbd tba tbc unbesetzt offen vacante
  sin_asignar a_pourvoir`;

export const NAME_FIELD_WORDS = `
  name names employee employees staff person people member members worker colleague who assignee
  assigned user surname forename firstname lastname fullname mitarbeiter mitarbeiterin
  mitarbeitende vorname nachname nombre apellido apellidos empleado empleados trabajador personal
  personnel nom prenom employe salarie collaborateur nome cognome dipendente addetto funcionario
  colaborador naam medewerker pracownik imie nazwisko namn navn nimi jmeno nev nume фио имя
  сотрудник όνομα agent agents resource beschaftigte medarbetare medarb medarbejder ansatt
  tyontekija zamestnanec vardas pavarde prijmeni achternaam voornaam werknemer nominativo
  operatore colaboradores funcionarios nombres angajat dolgozo nama`;

export const DATE_FIELD_WORDS = `
  date dates day weekday datum tag wochentag fecha dia jour data giorno dag dato dzien paiva den
  nap дата ημερομηνία pvm paivamaara tarih tanggal`;

export const START_FIELD_WORDS = `
  start starts starting started starttime begin begins beginn anfang startzeit arbeitsbeginn
  dienstbeginn kommen inicio entrada debut arrivee inizio entrata ingresso begintijd starttijd
  starttid poczatek alku zacatek kezdes начало sign_on book_on login log_in check_in sign_in
  duty_report report_time call_time arrival ingreso aanvang borjar alkaa pradzia inceput masuk
  mulai`;

export const END_FIELD_WORDS = `
  end ends ending endtime finish finishes stop ende endzeit arbeitsende dienstende gehen fin final
  salida depart fine uscita fim saida termino einde eind eindtijd slut slutt sluttid koniec loppu
  konec vege конец окончание sign_off book_off logout log_out check_out sign_out debrief departure
  egreso slutar paattyy pabaiga sfarsit pulang selesai`;

/** Prepositions, which name a field only if they are the whole heading. */
export const START_PREPOSITIONS = "in from von ab de desde da dalle das van od fra fran с";
export const END_PREPOSITIONS = "out to until till bis a hasta alle ate as tot do til до";

export const TIME_FIELD_WORDS = `
  time times timing timings shift shifts clock punch scheduled schedule planned duty code zeit
  uhrzeit arbeitszeit schicht schichtzeit dienst hora horario turno heure horaire horaires ora
  orario tijd tid zmiana смена время`;

export const HOURS_FIELD_WORDS = `
  hours hrs hr h total totals length duration sum stunden std summe gesamt dauer horas heures
  duree ore totale uren totaal godziny godz suma razem timmar timer tunnit часы итого subtotal
  summa yhteensa celkem osszesen`;

export const ROLE_FIELD_WORDS = `
  role roles position job station task post area section grade rolle funktion bereich puesto
  rol cargo poste fonction ruolo mansione funcao functie stanowisko должность`;

export const NOTES_FIELD_WORDS = `
  note notes comment comments remark remarks memo description notiz notizen bemerkung bemerkungen
  hinweis notas observaciones remarques commentaire commentaires observacoes opmerking opmerkingen
  uwagi примечание`;

/** Headings of rows and columns that hold neither people nor shifts. */
export const IGNORED_FIELD_WORDS = `
  phone tel telephone mobile contact email mail id rate wage wages pay cost labor labour budget
  forecast projected target overtime ot balance actual availability contract contracted headcount
  count coverage required needed event events deliveries reminder weather signature created
  updated birth dob hire hired opening_hours opening_times store_hours business_hours
  trading_hours open_hours legend key telefon telefono saldo soll ist uberstunden offnungszeiten
  unterschrift legende leyenda firma podpis swap offer approved approver issued assinatura
  handtekening initials client_name customer_name patient_name resident_name site_name store_name
  branch_name project_name company_name location_name department_name working_with coworkers
  co_workers`;

/** The first words of buttons and links in screenshots. */
export const COMMAND_WORDS = `
  add edit delete remove save cancel publish approve decline accept confirm request export import
  download upload print share search filter view show hide select create copy refresh logout log_out
  sign_out clock_in clock_out bearbeiten speichern loschen drucken editar guardar eliminar agregar
  anadir ajouter modifier supprimer enregistrer aggiungi modifica toevoegen opslaan`;

export const ROSTER_WORDS = `
  rota roster shift shifts staff crew employee employees work_schedule my_schedule your_schedule
  scheduled dienstplan schichtplan arbeitsplan einsatzplan schicht dienst mitarbeiter turno turnos
  turni cuadrante planning personnel escala rooster grafik vaktplan vagtplan arbetsschema график`;

/** Titles of tables that list people and times from which a roster is planned or checked. */
export const PLANNING_WORDS = `
  availability availabilities avail unavailability request requests preference preferences wishes
  demand requirements template verfugbarkeit verfugbarkeiten wunsche vorlage bedarf disponibilidad
  disponibilite disponibilites disponibilita disponibilidade desiderata beschikbaarheid dyspozycyjnosc`;

export const NON_ROSTER_WORDS = `
  opening_hours opening_times business_hours store_hours office_hours hours_of_operation
  trading_hours visiting_hours we_are_open were_open menu happy_hour timetable classes
  class_schedule agenda programme departures arrivals showtimes fixtures offnungszeiten
  sprechzeiten speisekarte stundenplan fahrplan kursplan douverture de_apertura de_atencion
  horario_comercial di_apertura de_funcionamento openingstijden godziny_otwarcia oppettider
  open_daily open_every_day geoffnet abierto ouvert aperto aberto geopend otwarte oppet
  temperature_log cleaning_log visitor_log invoice receipt itinerary`;
