/** The same four shifts in each kind of list. */
export const LIST_LAYOUTS = {
  "one shift a row": `
    shift_id|employee_name|location|shift_date|start_time|end_time|break_start|break_end
    101|Anna Berg|Harbour|2027-03-08|09:00:00|17:00:00|12:00:00|12:30:00
    102|Ben Cole|Old Town|2027-03-08|14:00:00|22:00:00
    103|Ben Cole|Harbour|2027-03-09|09:00:00|17:00:00
    104|Anna Berg|Harbour|2027-03-10|14:00:00|22:00:00`,
  "no header": `
    Anna Berg|8 March 2027|9:00|17:00|8
    Anna Berg|10 March 2027|14:00|22:00|8
    Ben Cole|8 March 2027|14:00|22:00|8
    Ben Cole|9 March 2027|9:00|17:00|8`,
  "timestamps and a status": `
    First Name|Last Name|Start|End|Status
    Anna|Berg|2027-03-08T09:00:00|2027-03-08T17:00:00|Published
    Ben|Cole|2027-03-08T15:00:00+01:00|2027-03-08T22:00:00Z|Published
    Anna|Berg|2027-03-09 09:00|2027-03-09 17:00|Cancelled
    Ben|Cole|09/03/2027 9:00 AM|09/03/2027 5:00 PM|Published
    Anna|Berg|Mar 10, 2027 2:00 PM|Mar 10, 2027 10:00 PM|Published`,
  "a calendar export": `
    Subject|Start Date|Start Time|End Date|End Time|All Day Event
    Anna Berg|08/03/2027|9:00 AM|08/03/2027|5:00 PM|False
    Ben Cole|08/03/2027|2:00 PM|08/03/2027|10:00 PM|False
    Ben Cole|09/03/2027|9:00 AM|09/03/2027|5:00 PM|False
    Anna Berg|10/03/2027|2:00 PM|10/03/2027|10:00 PM|False`,
  "two shifts a row": `
    Date|Name|Time|Name|Time
    8/3|Anna Berg|9-5|Ben Cole|2-10
    9/3|Ben Cole|9-5
    10/3|||Anna Berg|2-10`,
  "dates that are not repeated": `
    Date|Who|Shift
    Mon 8 Mar|Anna Berg|9-5
    |Ben Cole|2-10
    Tue 9 Mar|Ben Cole|9-5
    Wed 10 Mar|Anna Berg|2-10`,
  "names that are not repeated": `
    Name|Day|Hours
    Anna Berg|Monday|9-5
    |Wednesday|2-10
    Ben Cole|Monday|2-10
    |Tuesday|9-5`,
  "days as headings": `
    Lundi 8 mars
    Anna Berg 9h-17h
    Ben Cole 14h à 22h
    Mardi 9 mars
    Ben Cole 9h-17h
    Anna Berg repos
    Mercredi 10 mars
    Anna Berg 14h-22h
    Livraisons le mardi 7h-9h.`,
  "a header under each day": `
    Monday 8 March
    Name|Start|End
    Anna Berg|9|5
    Ben Cole|2|10
    Tuesday 9 March
    Name|Start|End
    Ben Cole|9|5
    Wednesday 10 March
    Name|Start|End
    Anna Berg|2|10`,
  "times as headings": `
    Monday 8 March
    9am-5pm
    Anna Berg
    2pm-10pm
    Ben Cole
    Tuesday 9 March
    9am-5pm
    Ben Cole
    Wednesday 10 March
    2pm-10pm
    Anna Berg`,
  "people as headings": `
    Anna Berg
    Mon 8/3|9-5
    Wed 10/3|2-10
    Ben Cole
    Mon 8/3|2-10
    Tue 9/3|9-5`,
  "an agenda with the day in the margin": `
    March 2027
    MON|9:00 AM - 5:00 PM
    8|Anna Berg
    |2:00 PM - 10:00 PM
    |Ben Cole
    TUE|9:00 AM - 5:00 PM
    9|Ben Cole
    WED|2:00 PM - 10:00 PM
    10|Anna Berg`,
  "a line for each person": `
    Rota w/c 8 March
    Anna Berg: Mon 9-5, Tue off, Wed 2-10
    Ben Cole: Mon 2-10, Tue 9-5`,
  "a line for each day": `
    Mon 8 Mar: Anna Berg 9-5, Ben Cole 2-10
    Tue 9 Mar: Ben Cole 9-5
    Wed 10 Mar: Anna Berg 2-10`,
  "scheduled and clocked times": `
    Name|Date|Start|End|Clock in|Clock out
    Anna Berg|8/3/2027|09:00|17:00|09:04|17:11
    Ben Cole|8/3/2027|14:00|22:00|13:58|22:02
    Ben Cole|9/3/2027|09:00|17:00
    Anna Berg|10/3/2027|14:00|22:00`,
  "ids and a site's name beside the names": `
    staff_id|staff_name|date|start|end|branch name
    s1|Anna Berg|8/3/2027|09:00|17:00|Harbour
    s2|Ben Cole|8/3/2027|14:00|22:00|Harbour
    s2|Ben Cole|9/3/2027|09:00|17:00|Harbour
    s1|Anna Berg|10/3/2027|14:00|22:00|Harbour`,
  "an unknown heading over the ends": `
    Name|Date|Start|Knock-out
    Anna Berg|8/3/2027|09:00|17:00
    Ben Cole|8/3/2027|14:00|22:00
    Ben Cole|9/3/2027|09:00|17:00
    Anna Berg|10/3/2027|14:00|22:00`,
  "a form for each person": `
    Employee:|Anna Berg|Manager:|Cara Diaz
    Date|In|Out
    8/3/2027|09:00|17:00
    10/3/2027|14:00|22:00
    Employee:|Ben Cole|Manager:|Cara Diaz
    Date|In|Out
    8/3/2027|14:00|22:00
    9/3/2027|09:00|17:00`,
  "dates inside the headings": `
    Daily plan for Monday 8 March
    Anna Berg|9-5
    Ben Cole|2-10
    Daily plan for Tuesday 9 March
    Ben Cole|9-5
    Daily plan for Wednesday 10 March
    Anna Berg|2-10`,
  "cards with the name above the date": `
    Anna Berg
    Mon 8 Mar
    9-5
    Ben Cole
    Mon 8 Mar
    2-10
    Ben Cole
    Tue 9 Mar
    9-5
    Anna Berg
    Wed 10 Mar
    2-10`,
  "several dates for each person": `
    Name|Date|Start|End|Date|Start|End
    Ben Cole|8/3/2027|14:00|22:00|9/3/2027|09:00|17:00
    Anna Berg|8/3/2027|09:00|17:00|10/3/2027|14:00|22:00`,
  "a row of names over a row of times": `
    Mon 8 Mar|Anna Berg|Ben Cole
    Shift|09:00-17:00|14:00-22:00
    Tue 9 Mar|Anna Berg|Ben Cole
    Shift|OFF|09:00-17:00
    Wed 10 Mar|Anna Berg|Ben Cole
    Shift|14:00-22:00|OFF`,
};
