id: 809
scientific_name: Viola odorata
author: L.
synonyms: []
common_names:
  de: März-Veilchen
  de_ch: Wohlriechendes Veilchen
  en: Sweet Violet
levels: [SILVER]
height_cm: [5, 15]
flowering_months: [3, 4]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten dunkelviolett, duftend, mit stumpfen Kelchblättern
    en: Flowers deep violet, scented, with blunt sepals
  - organ: habit
    de: Rosetten mit wurzelnden oberirdischen Ausläufern
    en: Rosettes with rooting runners above ground
morphology:
  de: >-
    Die stängellose Staude breitet sich mit langen Ausläufern teppichartig aus. Ihre rundlich
    herzförmigen, fein behaarten Blätter sind etwa so lang wie breit, die Nebenblätter breit eiförmig.
    Die dunkelvioletten, selten weißen Blüten tragen einen geraden, gleichfarbigen Sporn. Die
    beiden Vorblätter sitzen in oder über der Mitte des Stiels.
  en: >-
    This stemless perennial spreads into carpets by long runners. Its roundish heart-shaped, finely
    hairy leaves are about as long as wide, and the stipules broadly ovate. The deep violet, rarely
    white flowers carry a straight spur of the same colour. The two bracteoles sit at or above
    the middle of the stalk.
facts:
  de: >-
    Seit alter Zeit in Gärten gezogen, wächst es meist in Siedlungsnähe unter Hecken. Seine Duftstoffe,
    die Ionone, betäuben kurzzeitig den Geruchssinn, sodass der Duft zu kommen und zu gehen scheint.
  en: >-
    Grown in gardens since ancient times, it is mostly found under hedges near settlements. Its
    scent compounds, the ionones, briefly numb the sense of smell, so that the fragrance seems
    to come and go.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple]
  flower_shape: [irregular]
  flower_shade: [dark]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [bilateral]
  flower_count: [one]
  flower_orientation: [sideways, nodding]
  petal_fusion: [free]
  flower_markings: [veined]
  spur: [short]
  calyx: [free]
  stamen_count: [five]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [heart, round]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [crenate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  stem_section: [round]
  stem_hairs: [hairless, appressed]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [capsule]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [forest_edge, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [half_shade]
