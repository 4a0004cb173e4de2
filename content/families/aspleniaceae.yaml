scientific_name: Aspleniaceae
synonyms: []
common_names:
  de: Streifenfarngewächse
  en: Spleenwort family
intro:
  de: >-
    Die weltweit verbreitete Familie umfasst etwa 700 Arten, in den Tropen oft Aufsitzer wie der
    Nestfarn. In Mitteleuropa sind es kleine bis mittelgroße Fels- und Mauerfarne, von denen viele
    Austrocknung gut überstehen. Ihre Wedel reichen von ungeteilt bis mehrfach gefiedert; gemeinsam
    ist ihnen die Form der Sporenhäufchen.
  en: >-
    This worldwide family has about 700 species, in the tropics often epiphytes such as the bird's-nest
    fern. In Central Europe they are small to medium-sized ferns of rocks and walls, many of which
    survive drying out. Their fronds range from undivided to repeatedly pinnate; what they share
    is the shape of the sori.
features:
  - organ: fruit
    de: Gerade, strichförmige Sori entlang der Seitennerven
    en: Straight, linear sori along the side veins
  - organ: fruit
    de: Schleier schmal, an einer Längsseite angeheftet
    en: Indusium narrow, attached along one side
  - organ: habit
    de: Meist wintergrüne Wedelbüschel an Felsen und Mauern
    en: Mostly evergreen tufts of fronds on rocks and walls
