/** The same four shifts in each layout that has days along one axis. */
export const GRID_LAYOUTS = {
  "people by days": `
    Name|Mon 8 Mar|Tue 9 Mar|Wed 10 Mar|Hours
    Anna Berg|9-5|OFF|2pm-10pm|16
    Ben Cole|14:00-22:00|0900-1700|A/L|16
    Total|16|8|8|32`,
  "days by people": `
    Day|Date|Anna Berg|Ben Cole
    Mo|08.03.|09.00-17.00|14.00-22.00
    Di|09.03.|frei|09.00-17.00
    Mi|10.03.|14.00-22.00|Urlaub
    Do|11.03.|frei|frei`,
  "start, end and hours columns": `
    |8-Mar|||9-Mar|||10-Mar
    |Monday|||Tuesday|||Wednesday
    |Start|Finish|Length|Start|Finish|Length|Start|Finish|Length
    Kitchen
    Anna Berg (Manager)|900|1700|7.5|-|-|0|1400|2200|7.5
    Ben Cole|1400|2200|7.5|900|1700|7.5|AL|AL|0`,
  "time columns without headings": `
    |08-Mar-27|MON||09-Mar-27|TUE||10-Mar-27|WED
    Anna Berg|09:00|17:00|Retail|OFF|OFF||14:00|22:00|Admissions
    Ben Cole|14:00|22:00|Admissions|09:00|17:00|Retail|OFF|OFF`,
  "days centered over their columns": `
    Name||Mon 8/3|||Tue 9/3|||Wed 10/3
    |In|Out|Break|In|Out|Break|In|Out|Break
    Anna Berg|9:00|17:00|0:30||||14:00|22:00|0:30
    Ben Cole|14:00|22:00|0:30|9:00|17:00|1:00`,
  "a task column before each start": `
    ||Mon 8 Mar|||Tue 9 Mar|||Wed 10 Mar
    ||Start|End||Start|End||Start|End
    Anna Berg|Core|09:00|17:00|Holiday|09:00|17:00|Core|14:00|22:00
    Ben Cole|Core|14:00|22:00|Core|09:00|17:00|Holiday|00:00|23:59`,
  "start and end rows": `
    Name||Mon 8|Tue 9|Wed 10
    Anna|In|9||2
    Berg|Out|5||10
    |Break|12-1||6-6:30
    Ben|In|2|9
    Cole|Out|10|5`,
  "start and end rows under each name": `
    |Mon 8|Tue 9|Wed 10
    Anna Berg
    Start|9:00||14:00
    End|17:00||22:00
    Hours|8|0|8
    Ben Cole
    Start|14:00|9:00
    End|22:00|17:00
    Hours|8|8|0`,
  "people over start and end columns": `
    Marzec 2027||Anna Berg|||Ben Cole
    ||od|do|H|od|do|H
    poniedziałek|8|9|17|8|14|22|8
    wtorek|9|||0|9|17|8
    środa|10|14|22|8|0|0|0
    czwartek|11|||0|||0
    Suma||||16|||16`,
  "a name in each start and end heading": `
    Date|Anna Berg Start|Anna Berg End|Ben Cole Start|Ben Cole End
    2027-03-08|9:00|17:00|14:00|22:00
    2027-03-09|||9:00|17:00
    2027-03-10|14:00|22:00`,
  "time bands with start and end columns": `
    Shift|Start|End|Mon 8|Tue 9|Wed 10
    A|9|17|Anna Berg|Ben Cole
    B|14|22|Ben Cole||Anna Berg`,
  "an id under each name": `
    Employee|Mon 8|Tue 9|Wed 10|Total
    Anna Berg|CASHIER||FRONT END|16.00
    #123456|09:00 AM||02:00 PM
    |05:00 PM||10:00 PM
    Ben Cole|STOCK|STOCK||16.00
    #654321|02:00 PM|09:00 AM
    |10:00 PM|05:00 PM`,
  "a legend with codes over times": `
    Name|Mon 8|Tue 9|Wed 10
    Anna Berg|M||T
    Ben Cole|T|M
    M|T
    9-17|14-22`,
  "names centered between time rows": `
    |Mon 8|Tue 9|Wed 10
    |9:00 AM||2:00 PM
    Anna Berg||OFF
    |5:00 PM||10:00 PM
    |2:00 PM|9:00 AM
    Ben Cole|||OFF
    |10:00 PM|5:00 PM`,
  "first names and surnames in two columns": `
    No.|First name|Last name|Phone|Mon 8|Tue 9|Wed 10
    1|Anna|Berg|555-0130|9a-5p||2p-10p
    2|Ben|Cole|555-1230|2p-10p|9a-5p`,
  "software export with places and breaks": `
    Employee|Mon, Mar 8|Tue, Mar 9|Wed, Mar 10
    Store hours|8am-11pm|8am-11pm|8am-11pm
    Events||Quiz 7-9pm
    AB⏎Anna Berg⏎16 hrs / $240.00|9:00 AM -⏎5:00 PM⏎Harbour⏎Meal 12:00-12:30|Unavailable⏎9am-5pm|Harbour (2pm-10pm)
    BC⏎Ben Cole⏎16 hrs / $200.00|2:00p - 10:00p⏎8.00|9:00a - 5:00p⏎1:00p - 1:30p|Time Off All Day`,
  "codes with a legend table": `
    March 2027
    |7|8|9|10|11|12
    |S|M|T|W|T|F
    Anna Berg|X|D|X|L|X|X
    Ben Cole|X|L|D|A/L|X|X
    D|Day|09:00|17:00
    L|Late|14:00|22:00`,
  "codes with a legend line": `
    Name|Mon 8|Tue 9|Wed 10
    Anna Berg|1||2
    Ben Cole|2|1
    Key: 1 = 9am-5pm, 2 = 2pm-10pm`,
  "a legend with times before codes": `
    Name|Mon 8|Tue 9|Wed 10
    Anna Berg|F||S
    Ben Cole|S|F
    09:00-17:00 = F, 14:00-22:00 = S`,
  "a legend beside the grid": `
    Day|Anna Berg|Ben Cole||Slots|Timing
    Monday - Mar 08|S1|S2||S1|09:00 AM to 05:00 PM (08:00 Hrs)
    Tuesday - Mar 09|OFF|S1||S2|02:00 PM to 10:00 PM (08:00 Hrs)
    Wednesday - Mar 10|S2|OFF`,
  "time bands by days": `
    Turno|Lunes 8|Martes 9|Miércoles 10
    Mañana⏎09:00-17:00|Anna Berg|Ben Cole
    Tarde⏎14:00-22:00|Ben Cole||Anna Berg
    Libre||Anna Berg|Ben Cole`,
  "days by time bands": `
    Date|Early (9-5)|Late (2-10)|Off
    08/03/2027|Anna Berg|Ben Cole
    09/03/2027|Ben Cole||Anna Berg
    10/03/2027||Anna Berg|Ben Cole`,
  "stations within time bands": `
    |Mon 8|Tue 9|Wed 10
    DAY 9-5
    Grill|Anna Berg
    Bar||Ben Cole
    EVENING 2-10
    Grill|Ben Cole||Anna Berg`,
  "stations by days": `
    Station|Mon 8|Tue 9|Wed 10
    Bar|Anna Berg 9-5|Ben Cole⏎9-5
    Grill|2-10 Ben Cole||Anna Berg (2-10)`,
  "marks under time bands": `
    |Mon 8||Tue 9||Wed 10
    |9-17|14-22|9-17|14-22|9-17|14-22
    Anna Berg|x|||||x
    Ben Cole||x|x`,
  "columns of cards": `
    Montag 08.03.|Dienstag 09.03.|Mittwoch 10.03.
    Anna Berg / 7.5 h|Ben Cole / 8 h|Anna Berg / 8 h
    09:00 - 17:00|09:00 - 17:00|14:00 - 22:00
    Pause: 12:00 - 12:30
    Ben Cole / 8 h
    14:00 - 22:00
    |Anna Berg (Urlaub)`,
  "a calendar": `
    March 2027
    Sun|Mon|Tue|Wed|Thu|Fri|Sat
    28|1|2|3|4|5|6
    7|8⏎9-5 Anna Berg⏎2-10 Ben Cole|9⏎9-5 Ben Cole|10⏎2-10 Anna Berg|11|12|13`,
  "a week number column": `
    Naam|Week|Maandag|Dinsdag|Woensdag
    Anna Berg|10|09:00-17:00||14:00-22:00
    Ben Cole|10|14:00-22:00|09:00-17:00`,
  "one table for each person": `
    Anna Berg
    Mon 8|Tue 9|Wed 10
    9-5|OFF|2-10
    Ben Cole
    Mon 8|Tue 9|Wed 10
    2-10|9-5|OFF`,
  "tables side by side": `
    Name|Sat 6|Sun 7|Mon 8||Name|Tue 9|Wed 10|Thu 11
    Anna Berg|X|X|9-5||Ben Cole|9-5|X|X
    Ben Cole|X|X|2-10||Anna Berg|X|2-10|X`,
  "the week's date over the names": `
    08/03/2027|08/03/2027|09/03/2027|10/03/2027
    Anna Berg|9-5||2-10
    Ben Cole|2-10|9-5`,
  "the week's date before the weekdays": `
    08/03/2027|Monday|Tuesday|Wednesday
    Anna Berg|9-5||2-10
    Ben Cole|2-10|9-5`,
  "a period in two cells above the days": `
    From|08/03/2027|To|10/03/2027
    |Monday|Tuesday|Wednesday
    Anna Berg|9-5||2-10
    Ben Cole|2-10|9-5`,
  "a department under each name": `
    |Mon 8|Tue 9|Wed 10
    Anna Berg
    Timber|9-5||2-10
    Ben Cole
    Timber|2-10|9-5
    Cara Diaz
    Timber|Holiday 9-5`,
  "names as banners": `
    Mon 8|Tue 9|Wed 10
    Anna Berg
    9-5|OFF|2-10
    Ben Cole
    2-10|9-5|OFF`,
  "time bands as banners": `
    Mon 8|Tue 9|Wed 10
    |09:00-17:00
    Anna Berg|Ben Cole
    |14:00-22:00
    Ben Cole||Anna Berg`,
  "time bands under their names": `
    |Mon 8|Tue 9|Wed 10
    Early|Anna Berg|Ben Cole
    09:00-17:00
    Late|Ben Cole||Anna Berg
    14:00-22:00`,
  "time bands centered beside their rows": `
    |Mon 8|Tue 9|Wed 10
    |Anna Berg
    09:00-17:00
    ||Ben Cole
    |Ben Cole
    14:00-22:00
    |||Anna Berg`,
  "names after the last day": `
    Mon 8|Tue 9|Wed 10|Name
    9-5||2-10|Anna Berg
    2-10|9-5||Ben Cole`,
  "a last day in a grid of its own": `
    Name|Sun 7|Mon 8|Tue 9
    Anna Berg||9-5
    Ben Cole||2-10|9-5
    Name|Wed 10
    Anna Berg|2-10`,
  "a break between each start and end": `
    Name|Mon 8|||Tue 9|||Wed 10
    Anna Berg|9:00|0:30|17:00||||14:00|0:30|22:00
    Ben Cole|14:00|1:00|22:00|9:00|0:30|17:00`,
  "days over the dash between two hours": `
    Name||Mon 8|||Tue 9|||Wed 10
    Anna Berg|9|-|17||||14|-|22
    Ben Cole|14|-|22|9|-|17`,
  "a field in each day's heading": `
    Name|MondayStart|MondayEnd|TuesdayStart|TuesdayEnd|WednesdayStart|WednesdayEnd
    Anna Berg|09:00|17:00|||14:00|22:00
    Ben Cole|14:00|22:00|09:00|17:00`,
  "a date in each cell": `
    Anna Berg|Mon 8 Mar 09:00-17:00|Tue 9 Mar off|Wed 10 Mar 14:00-22:00
    Ben Cole|Mon 8 Mar 14:00-22:00|Tue 9 Mar 09:00-17:00|Wed 10 Mar off`,
  "days by people under the week's date": `
    08/03/2027|Anna Berg|Ben Cole|Cara Diaz
    08/03/2027|9-5|2-10
    09/03/2027||9-5
    10/03/2027|2-10`,
  "days by people whose order changes": `
    |Anna Berg|Ben Cole|Cara Diaz
    Mon 8 Mar|9-5|2-10
    |Cara Diaz|Anna Berg|Ben Cole
    Tue 9 Mar|||9-5
    Wed 10 Mar||2-10`,
  "days by people with rows of hours": `
    Date||Anna Berg|Ben Cole
    Mon 8 Mar|Start|9:00|14:00
    |End|17:00|22:00
    |Hours|8:00|8:00
    Tue 9 Mar|Start||9:00
    |End||17:00
    Wed 10 Mar|Start|14:00
    |End|22:00`,
  "time bands by people with marks": `
    Date|Shift|Anna Berg|Ben Cole
    08/03/2027|09:00-17:00|x
    08/03/2027|14:00-22:00||x
    09/03/2027|09:00-17:00||x
    10/03/2027|14:00-22:00|x`,
};
