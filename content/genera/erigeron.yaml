scientific_name: Erigeron
family: Asteraceae
common_names:
  de: Berufkräuter
  en: Fleabanes
intro:
  de: >-
    Die asternähnliche Gattung vereint bei uns niedrige Alpenpflanzen und hohe Neophyten aus Amerika,
    darunter die früheren Conyza-Arten. Der griechische Name bedeutet «früh ergraut», weil der
    Pappus gleich nach der Blüte erscheint.
  en: >-
    Here this aster-like genus unites low alpines and tall aliens from America, including the
    former Conyza species. The Greek name means 'early old man', because the pappus appears straight
    after flowering.
features:
  - organ: flower
    de: Zungen sehr schmal, zahlreich, mehrreihig
    en: Rays very narrow, numerous, in several rows
  - organ: leaf
    de: Blätter ungeteilt und wechselständig
    en: Leaves undivided and alternate
