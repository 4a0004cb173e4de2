id: 50
scientific_name: Antennaria dioica
author: (L.) Gaertn.
synonyms: [Gnaphalium dioicum]
common_names:
  de: Gewöhnliches Katzenpfötchen
  de_ch: Gemeines Katzenpfötchen
  en: Mountain Everlasting
levels: [L3]
height_cm: [5, 20]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Gedrängte Köpfchen mit rosa oder weißen trockenhäutigen Hüllblättern
    en: Crowded heads with pink or white papery bracts
  - organ: leaf
    de: Spatelige Rosettenblätter, unterseits weißfilzig
    en: Spoon-shaped rosette leaves, white-felted beneath
  - organ: habit
    de: Bildet mit oberirdischen Ausläufern Teppiche
    en: Forms mats by means of stolons
morphology:
  de: >-
    Beblätterte Ausläufer verbinden kleine Rosetten aus spateligen, oberseits oft verkahlenden,
    unterseits weißfilzigen Blättern. Am unverzweigten, wolligen Stängel liegen schmale Blättchen
    an. Drei bis zwölf Köpfchen drängen sich an seiner Spitze. Ihre trockenhäutigen Hüllblätter
    sind bei weiblichen Pflanzen meist rosa bis rot, bei männlichen meist weiß.
  en: >-
    Leafy stolons link small rosettes of spoon-shaped leaves that are white-felted beneath and
    often become hairless above. Narrow leaves lie close to the unbranched, woolly stem, and three
    to twelve heads crowd at its tip. Their papery bracts are usually pink to red in female plants
    and white in males.
facts:
  de: >-
    Die weichen Köpfchen erinnern an die Ballen einer Katzenpfote, die keuligen Pappushaare der
    männlichen Blüten an Insektenfühler, daher Antennaria. Im Tiefland ist der Magerkeitszeiger
    durch Düngung fast verschwunden.
  en: >-
    The soft heads recall the pads of a cat's paw, and the club-tipped pappus hairs of male florets
    resemble insect antennae, hence Antennaria. Fertiliser has almost wiped this indicator of
    poor soil from the lowlands.
traits:
  plant_group: [herb]
  growth_form: [creeping, upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, white]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [5_to_10_mm]
  inflorescence: [corymb, head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  flower_sex: [dioecious]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [papery]
  involucre_hairs: [woolly]
  receptacle_scales: [absent]
  leaf_arrangement: [basal, alternate]
  leaf_shape: [obovate, linear]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [felted]
  leaf_color: [green, gray]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [felted]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [alpine_grassland, heath, dry_grassland]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [acidic]
  light: [sun]
